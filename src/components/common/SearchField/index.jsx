import {View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import Icon from '../Icon';
import IconButton from '../IconButton';
import TextInput from '../TextInput';
import styles from './style';

export default function SearchField({
  label,
  placeholder = label,
  value,
  style,
  onChangeText,
  ...inputProps
}) {
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <TextInput
        label={label}
        placeholder={placeholder}
        value={value}
        autoCapitalize="none"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="search"
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
