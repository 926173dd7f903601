import {useContext} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import TextField from '../TextField';
import {FormSubmitContext} from './FormSubmitContext';

/**
 * `getError(text, values)` returns a message or null. The return key moves to
 * the field `nextName`, or submits the form when there is none.
 */
export default function FormTextField({
  name,
  nextName,
  getError,
  formatInput = text => text,
  ...fieldProps
}) {
  const {setFocus} = useFormContext();
  const submitForm = useContext(FormSubmitContext);
  const {field, fieldState} = useController({
    name,
    rules: {validate: (text, values) => getError?.(text, values) ?? true},
  });
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      }
    : {onSubmitEditing: submitForm};

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={text => field.onChange(formatInput(text))}
      onBlur={field.onBlur}
      {...(!fieldProps.multiline && returnKeyProps)}
      {...fieldProps}
    />
  );
}
