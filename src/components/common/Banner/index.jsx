import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import useAnnouncement from '../../../hooks/useAnnouncement';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

const DEFAULT_ICONS = {
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
  info: 'information-outline',
};

/** `action` is `{label, onPress}`. */
export default function Banner({
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}) {
  useAnnouncement(message);
  return (
    <View style={[styles.banner, {borderColor: colors[tone]}, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Text role="alert" variant="small" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress()}
          style={styles.action}>
          <Text variant="smallStrong" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
