import {View} from 'react-native';
import styles from './style';

/** Holds a screen's main buttons below its scrolling content. */
export default function BottomActions({children}) {
  return <View style={styles.actions}>{children}</View>;
}
