import {View} from 'react-native';
import useKeyboardLayout from '../../../hooks/useKeyboardLayout';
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
  const {isCompact, isOpenedByOverlay} = useKeyboardLayout();
  const isCollapsed = isCompact && !isOpenedByOverlay;
  return (
    <View
      aria-hidden={isCollapsed}
      collapsable={false}
      style={[
        styles.header,
        onBack && styles.headerWithBack,
        isCollapsed && styles.collapsed,
      ]}>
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
