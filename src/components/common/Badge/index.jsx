import {View} from 'react-native';
import {colors} from '../../../constants/theme';
import Icon from '../Icon';
import Text from '../Text';
import styles from './style';

const TONES = {
  neutral: {background: 'surfaceRaised', content: 'text'},
  accent: {background: 'accentSurface', content: 'textAccent'},
  info: {background: 'infoSurface', content: 'info'},
  success: {background: 'successSurface', content: 'successText'},
  error: {background: 'errorSurface', content: 'error'},
  record: {background: 'recordFill', content: 'text'},
};

export default function Badge({
  label,
  icon,
  tone = 'neutral',
  isUppercase = true,
}) {
  const {background, content} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={11} color={content} />}
      <Text
        variant={isUppercase ? 'badge' : 'captionStrong'}
        color={content}
        numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
