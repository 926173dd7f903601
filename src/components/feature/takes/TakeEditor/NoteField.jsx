import {useSelector} from 'react-redux';
import {MAX_NOTE_LENGTH} from '../../../../constants/limits';
import useNoteInput from '../../../../hooks/useNoteInput';
import {selectAbbreviations} from '../../../../stores/slices/abbreviations/selectors';
import {selectTakeById} from '../../../../stores/slices/takes/selectors';
import SuggestionBar from '../../../common/SuggestionBar';
import TextField from '../../../common/TextField';
import styles from './style';

export default function NoteField({projectId, take, onSave}) {
  const note = useSelector(
    state => selectTakeById(state, take.dayId, take.id)?.note,
  );
  const abbreviations = useSelector(state =>
    selectAbbreviations(state, projectId),
  );
  const {inputProps, insertAtCursor} = useNoteInput(
    note,
    abbreviations,
    onSave,
  );
  return (
    <>
      {/* Shortcuts are case-sensitive, so the keyboard must not capitalize the first word. */}
      <TextField
        label="Note"
        placeholder="What should post know?"
        autoCapitalize="none"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        {...inputProps}
      />
      <SuggestionBar
        suggestions={abbreviations.map(({shortcut, expansion}) => ({
          prefix: shortcut,
          text: expansion,
        }))}
        style={styles.abbreviations}
        contentStyle={styles.abbreviationsContent}
        onSelect={insertAtCursor}
      />
    </>
  );
}
