import {useImperativeHandle, useRef, useState} from 'react';
import {Pressable, View} from 'react-native';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {joinDetails} from '../../../domain/formats';
import FieldMessage from '../FieldMessage';
import Text from '../Text';
import TextInput from '../TextInput';
import styles from './style';

/** A framed input with its label inside and its error below. Other props go to TextInput. */
export default function TextField({
  ref,
  label,
  labelDetail,
  error,
  hint,
  maxLength = MAX_NAME_LENGTH,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <Pressable
        android_disableSound
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}>
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {joinDetails(label, labelDetail)}
        </Text>
        <TextInput
          ref={inputRef}
          label={label}
          maxLength={maxLength}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
          style={[
            inputProps.multiline ? styles.multilineInput : styles.input,
            inputProps.style,
          ]}
        />
      </Pressable>
      <FieldMessage
        error={error}
        hint={hint}
        value={inputProps.value}
        maxLength={maxLength}
        style={styles.message}
      />
    </View>
  );
}
