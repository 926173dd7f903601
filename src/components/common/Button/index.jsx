import {View} from 'react-native';
import GradientFill from '../GradientFill';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

const CONTENT_COLORS = {
  primary: 'textOnAccent',
  secondary: 'text',
  accent: 'textAccent',
  outline: 'text',
  destructive: 'text',
  link: 'textAccent',
};

/** A pill button. A screen has at most one of the `primary` variant. */
export default function Button({
  label,
  detail,
  icon,
  variant = 'secondary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = detail ? `${label}, ${detail}` : label,
  style,
  onPress,
}) {
  const color = CONTENT_COLORS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      // A loading button ignores presses, but is not dimmed.
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}>
      {isPrimary && (
        <View style={styles.gradient}>
          <GradientFill gradient="primary" />
        </View>
      )}
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isCompact ? 18 : 22} color={color} />
      )}
      <View style={styles.labels}>
        <Text
          variant={isPrimary && !isCompact ? 'bodyStrong' : 'smallStrong'}
          color={color}
          isCentered
          numberOfLines={2}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text
            variant="captionStrong"
            color={color}
            isCentered
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
