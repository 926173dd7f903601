import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import Text from '../Text';
import styles from './style';

/** A coloured dot and its meaning in words. `dotColor` is a key of the theme's colors. */
export default function StatusLine({
  label,
  dotColor,
  color = 'text',
  variant = 'smallStrong',
}) {
  return (
    <View style={styles.line}>
      <View style={[styles.dot, {backgroundColor: colors[dotColor]}]} />
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
