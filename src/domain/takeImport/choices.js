import {isConflict} from './differences';
import {IMPORT_STATUS} from './review';

// `choices` maps a key to the user's decision. A missing key means the default.

const getDifferenceKey = (item, difference) => `${item.id} ${difference.label}`;

export function isItemSelected(choices, item) {
  return (
    item.status !== IMPORT_STATUS.unchanged &&
    (choices[item.id] ?? !item.recorded.isOtherDay)
  );
}

export function setItemsSelected(choices, items, isSelected) {
  const entries = items.map(item => [item.id, isSelected]);
  return {...choices, ...Object.fromEntries(entries)};
}

/** True when the recorder's value is used. */
export function isDifferenceAccepted(choices, item, difference) {
  return (
    choices[getDifferenceKey(item, difference)] ?? !difference.prefersLogged
  );
}

export function setDifferenceAccepted(choices, item, difference, isAccepted) {
  return {...choices, [getDifferenceKey(item, difference)]: isAccepted};
}

// Timecodes and file names differ in each take. Typed text is replaced only by the text that the user saw.
function isSameConflict(conflict, difference) {
  return (
    isConflict(difference) &&
    difference.label === conflict.label &&
    (!conflict.prefersLogged ||
      (difference.loggedText === conflict.loggedText &&
        difference.recordedText === conflict.recordedText))
  );
}

/** Returns `{item, difference, conflict}` for each recurrence in `items` of a conflict of `sourceItem`. */
export function listSameConflicts(items, sourceItem) {
  return sourceItem.differences
    .filter(isConflict)
    .flatMap(conflict =>
      items.flatMap(item =>
        item.differences
          .filter(difference => isSameConflict(conflict, difference))
          .map(difference => ({item, difference, conflict})),
      ),
    );
}

/** Decides each recurrence of a conflict of `sourceItem` as it is decided there. */
export function copyConflictChoices(choices, items, sourceItem) {
  const entries = listSameConflicts(items, sourceItem).map(
    ({item, difference, conflict}) => [
      getDifferenceKey(item, difference),
      isDifferenceAccepted(choices, sourceItem, conflict),
    ],
  );
  return {...choices, ...Object.fromEntries(entries)};
}
