import {View} from 'react-native';
import Text from '../Text';
import styles from './style';

/** A titled group of cards or fields, with an optional explanation below. */
export default function Section({title, footnote, children}) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <Text role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
      )}
      {children}
      {Boolean(footnote) && (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}
