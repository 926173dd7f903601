import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {gradients} from '../../../constants/theme';
import styles from './style';

/** Fills its parent. `gradient` is a key of the theme's gradients. */
export default function GradientFill({gradient, isHorizontal = false}) {
  const gradientId = useId();
  const [startColor, endColor] = gradients[gradient];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isHorizontal ? '1' : '0'}
            y2={isHorizontal ? '0' : '1'}>
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
