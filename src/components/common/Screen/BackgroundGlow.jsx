import {memo, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {colors} from '../../../constants/theme';
import styles from './style';

function BackgroundGlow() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx="100"
            cy="0"
            r="100"
            gradientUnits="userSpaceOnUse">
            <Stop
              offset="0"
              stopColor={colors.backgroundGlow}
              stopOpacity="0.34"
            />
            <Stop
              offset="0.5"
              stopColor={colors.backgroundGlow}
              stopOpacity="0.1"
            />
            <Stop
              offset="1"
              stopColor={colors.backgroundGlow}
              stopOpacity="0"
            />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export default memo(BackgroundGlow);
