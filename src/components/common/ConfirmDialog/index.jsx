import {ScrollView, View} from 'react-native';
import Button from '../Button';
import Columns from '../Columns';
import Overlay from '../Overlay';
import Text from '../Text';
import styles from './style';

/** `onClose` is called for every answer, before `onConfirm` or `onCancel`. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  onClose,
}) {
  function closeAndRun(callback) {
    onClose();
    callback?.();
  }

  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose}>
      <View style={styles.container}>
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.texts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {message}
            </Text>
          </ScrollView>
          <Columns>
            <Button label={cancelLabel} onPress={() => closeAndRun(onCancel)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeAndRun(onConfirm)}
            />
          </Columns>
        </View>
      </View>
    </Overlay>
  );
}
