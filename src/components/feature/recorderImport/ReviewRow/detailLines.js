import {isDifferenceAccepted} from '../../../../domain/takeImport/choices';
import {
  formatTimecodeRange,
  formatTracks,
  isConflict,
} from '../../../../domain/takeImport/differences';

function listNewTakeLines(recorded) {
  return [
    {
      label: 'Timecode',
      text: formatTimecodeRange(recorded),
      isMonospaced: true,
    },
    {label: 'Tracks', text: formatTracks(recorded.tracks)},
    {label: 'Note', text: recorded.note},
  ].filter(line => line.text !== '');
}

function createDifferenceLine(difference, isAccepted) {
  const {label, isMonospaced, loggedText, recordedText} = difference;
  const line = {label, isMonospaced};
  if (!isConflict(difference)) {
    return {...line, text: recordedText, icon: 'plus', color: 'info'};
  }
  return isAccepted
    ? {
        ...line,
        text: recordedText,
        replacedText: loggedText,
        icon: 'swap-horizontal',
        color: 'textAccent',
      }
    : {
        ...line,
        text: loggedText,
        unusedText: recordedText,
        icon: 'lock-outline',
      };
}

/**
 * Returns what the take will hold after the import. Each line is `{label, text}`; a conflict
 * also has the log's `replacedText` or the recorder's `unusedText`.
 */
export function listDetailLines(item, choices) {
  return item.logged
    ? item.differences.map(difference =>
        createDifferenceLine(
          difference,
          isDifferenceAccepted(choices, item, difference),
        ),
      )
    : listNewTakeLines(item.recorded);
}

/** Returns a line as a screen reader speaks it. */
export function describeLine({label, text, replacedText, unusedText}) {
  return [
    label,
    text,
    replacedText && `replaces ${replacedText}`,
    unusedText && `stays; the recorder has ${unusedText}`,
  ]
    .filter(Boolean)
    .join(' ');
}
