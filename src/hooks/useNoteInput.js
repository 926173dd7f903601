import {useEffect, useRef, useState} from 'react';
import {MAX_NOTE_LENGTH} from '../constants/limits';
import {expandAbbreviation, insertExpansion} from '../domain/abbreviations';
import {formatNumber} from '../domain/formats';
import useToast from './useToast';

/** Returns the props of a note's input, and the command that inserts an expansion at its cursor. */
export default function useNoteInput(note, abbreviations, onSave) {
  const showToast = useToast();
  // Controlled for one commit only: iOS and Android order text and selection events differently.
  const [selection, setSelection] = useState(undefined);
  useEffect(() => setSelection(undefined), [selection]);

  // Null until the note has been focused, because the platforms also report a selection at mount.
  const cursorIndex = useRef(null);
  const hasBeenFocused = useRef(false);

  function applyExpansion(result) {
    cursorIndex.current = result.cursorIndex;
    setSelection({start: result.cursorIndex, end: result.cursorIndex});
    onSave(result.text);
  }

  function handleChangeText(text) {
    const result = expandAbbreviation(note, text, abbreviations);
    if (result) {
      applyExpansion(result);
    } else {
      onSave(text);
    }
  }

  function handleFocus() {
    hasBeenFocused.current = true;
  }

  function handleSelectionChange(event) {
    if (hasBeenFocused.current) {
      cursorIndex.current = event.nativeEvent.selection.end;
    }
  }

  function insertAtCursor(expansion) {
    const result = insertExpansion(
      note,
      cursorIndex.current ?? note.length,
      expansion,
    );
    if (result) {
      applyExpansion(result);
    } else {
      showToast({
        tone: 'error',
        message: `A note holds up to ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
      });
    }
  }

  return {
    inputProps: {
      value: note,
      selection,
      onChangeText: handleChangeText,
      onFocus: handleFocus,
      onSelectionChange: handleSelectionChange,
    },
    insertAtCursor,
  };
}
