import {Children} from 'react';
import {View} from 'react-native';
import styles from './style';

/** A surface. By default its children are rows, with a divider between them. */
export default function Card({isPadded = false, style, children}) {
  if (isPadded) {
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  }
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </View>
  );
}
