import {useState} from 'react';
import TextField from '../TextField';

/**
 * A field that saves as the user types, but only valid text. While the text is
 * invalid, the stored value is the one from before the edit.
 *
 * `getError(text, isEditing)` returns a message or null. It can return an empty
 * string for text that is invalid only because it is incomplete.
 */
export default function ValidatedField({
  value,
  getError,
  formatInput = text => text,
  onSave,
  ...fieldProps
}) {
  const [draft, setDraft] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  // A draft ends when something else changes the stored value.
  const currentDraft = draft?.storedValue === value ? draft : null;
  const text = currentDraft?.text ?? value;

  function handleChangeText(inputText) {
    const nextText = formatInput(inputText);
    const originalValue = currentDraft?.originalValue ?? value;
    const storedValue =
      getError(nextText, false) === null ? nextText : originalValue;
    setDraft({text: nextText, originalValue, storedValue});
    if (storedValue !== value) {
      onSave(storedValue);
    }
  }

  function handleBlur() {
    setIsEditing(false);
    if (text === value) {
      setDraft(null);
    }
  }

  return (
    <TextField
      value={text}
      error={getError(text, isEditing)}
      onChangeText={handleChangeText}
      onFocus={() => setIsEditing(true)}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}
