import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import useLayout from '../../../hooks/useLayout';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import styles from './style';

const TONE_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

// Offsets that keep the toast within thumb reach, but above a screen's bottom buttons.
const OFFSET_ABOVE_BUTTONS = 84;
const OFFSET_ABOVE_TAB_BAR = 204;

function renderToast({type, text1, isVisible, hide, props: {action}}) {
  if (!isVisible) {
    return null;
  }
  function runAction() {
    hide();
    action.onPress();
  }
  return (
    <View style={[styles.toast, !action && styles.passive]}>
      <Icon name={TONE_ICONS[type]} size={20} color={type} />
      <Text variant="small" numberOfLines={4} style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button label={action.label} variant="link" onPress={runAction} />
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const {hasTabRail} = useLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={
        insets.bottom +
        (hasTabRail ? OFFSET_ABOVE_BUTTONS : OFFSET_ABOVE_TAB_BAR)
      }
    />
  );
}
