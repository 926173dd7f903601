import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import GradientFill from '../GradientFill';
import styles from './style';

export default function Logo({size = 36, style}) {
  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        {width: size, height: size, borderRadius: size / 4},
        style,
      ]}>
      <GradientFill gradient="active" />
      <View>
        <Svg
          width={size}
          height={size}
          viewBox="0 0 48 48"
          fill={colors.background}>
          <Rect x="9" y="9" width="30" height="19" rx="3" />
          <Path
            d="M15 17v3M19.5 14.5v8M24 13v11M28.5 15.5v6M33 17.5v2"
            stroke={colors.backgroundGlow}
            strokeWidth="2.4"
            strokeLinecap="round"
          />
          <Rect
            x="9"
            y="29.5"
            width="30"
            height="5"
            rx="2"
            transform="rotate(12 9 29.5)"
          />
        </Svg>
      </View>
    </View>
  );
}
