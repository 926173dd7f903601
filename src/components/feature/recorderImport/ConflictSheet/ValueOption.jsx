import {View} from 'react-native';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

export default function ValueOption({
  fieldLabel,
  source,
  text,
  isMonospaced,
  isSelected,
  onPress,
}) {
  const color = isSelected ? 'textAccent' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      label={`${fieldLabel}, ${source}: ${text}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <View style={styles.source}>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={16}
          color={color}
        />
        <Text variant="captionStrong" color={color}>
          {source}
        </Text>
      </View>
      <Text variant={isMonospaced ? 'monoSmall' : 'smallStrong'}>{text}</Text>
    </Touchable>
  );
}
