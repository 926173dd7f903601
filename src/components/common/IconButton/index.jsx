import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

export default function IconButton({
  icon,
  label,
  color,
  isDisabled,
  style,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
