import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import styles from './style';

/** A toggle, or with `role="radio"` one choice of a ChipGroup. */
export default function Chip({
  label,
  role = 'checkbox',
  isSelected,
  isDisabled,
  style,
  onPress,
}) {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {isSelected && <Icon name="check-circle" size={16} color="textAccent" />}
      <Text
        variant="smallStrong"
        color={isSelected ? 'textAccent' : 'text'}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
