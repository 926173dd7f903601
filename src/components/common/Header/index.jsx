import {View} from 'react-native';
import IconButton from '../IconButton';
import Text from '../Text';
import styles from './style';

/** `children` are the controls at the trailing edge. */
export default function Header({
  title,
  leading,
  backLabel = 'Back',
  children,
  onBack,
}) {
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton icon="chevron-left" label={backLabel} onPress={onBack} />
      )}
      {leading}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}
