import {View} from 'react-native';
import styles from './style';

/** One row's part of a Card, for a virtualized list, which cannot wrap its rows in one. */
export default function CardRow({index, rowCount, children}) {
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
      ]}>
      {children}
    </View>
  );
}
