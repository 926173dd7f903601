import {getTimecodeError, splitTimecode} from '../../../domain/timecode';
import {formatTimecodeInput} from '../../../domain/timecodeInput';
import ValidatedField from '../ValidatedField';

/** The props of any field in which a timecode is typed. */
export const TIMECODE_INPUT_PROPS = {
  variant: 'mono',
  inputMode: 'numeric',
  placeholder: 'HH:MM:SS:FF',
  selectTextOnFocus: true,
  formatInput: formatTimecodeInput,
};

/** An optional timecode. `onSave` receives a valid timecode or an empty string. */
export default function TimecodeField({frameRate, ...fieldProps}) {
  function getError(text, isEditing) {
    if (text === '') {
      return null;
    }
    return isEditing && !splitTimecode(text)
      ? ''
      : getTimecodeError(text, frameRate);
  }
  return (
    <ValidatedField
      {...TIMECODE_INPUT_PROPS}
      getError={getError}
      {...fieldProps}
    />
  );
}
