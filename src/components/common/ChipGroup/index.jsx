import {View} from 'react-native';
import Chip from '../Chip';
import Text from '../Text';
import styles from './style';

/** A single choice. `options` is `[{value, label}]`. */
export default function ChipGroup({
  label,
  isLabelHidden = false,
  options,
  value,
  isDisabled,
  onChange,
}) {
  return (
    <View style={styles.group}>
      {!isLabelHidden && (
        <Text variant="overline" color="textSecondary">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
