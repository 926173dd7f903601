import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {spacing} from '../../../constants/theme';
import useKeyboardLayout from '../../../hooks/useKeyboardLayout';
import useLayout from '../../../hooks/useLayout';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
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
        <Touchable
          label={action.label}
          // The toast's swipe gesture would cancel a press that moves by more than 2 points.
          cancelable={false}
          onPress={runAction}
          style={styles.action}>
          <Text variant="smallStrong" color="textAccent">
            {action.label}
          </Text>
        </Touchable>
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
  const keyboard = useKeyboardLayout();
  // The library's own keyboard avoidance works only on iOS.
  const offset = Math.max(
    hasTabRail ? OFFSET_ABOVE_BUTTONS : OFFSET_ABOVE_TAB_BAR,
    keyboard.height + spacing.sm,
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + offset}
    />
  );
}
