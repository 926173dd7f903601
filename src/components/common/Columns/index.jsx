import {Children} from 'react';
import {View} from 'react-native';
import styles from './style';

/** Lays its children out side by side at equal widths. */
export default function Columns({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}
