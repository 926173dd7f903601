import {MAX_NOTE_LENGTH} from '../constants/limits';

// Punctuation that can precede a word without a space. Apostrophes, hyphens and slashes join words.
const LEADING_PUNCTUATION_PATTERN = /^.*[([{"“«„¿¡,;、。，（「]/;

/** Returns the cursor index in `nextText` after an edit, or null if the edit inserted nothing. */
function findInsertionEnd(previousText, nextText) {
  if (
    nextText.length > previousText.length &&
    nextText.startsWith(previousText)
  ) {
    return nextText.length;
  }
  let previousEnd = previousText.length;
  let nextEnd = nextText.length;
  while (
    previousEnd > 0 &&
    nextEnd > 0 &&
    previousText[previousEnd - 1] === nextText[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  const isDeletion = previousText
    .slice(0, previousEnd)
    .startsWith(nextText.slice(0, nextEnd));
  return isDeletion ? null : nextEnd;
}

function joinAtCursor(textBefore, textAfter) {
  const text = textBefore + textAfter;
  return text.length <= MAX_NOTE_LENGTH
    ? {text, cursorIndex: textBefore.length}
    : null;
}

/**
 * Expands the shortcut before a space that the edit from `previousText` to
 * `nextText` inserted. Returns `{text, cursorIndex}`, or null if nothing expands.
 */
export function expandAbbreviation(previousText, nextText, abbreviations) {
  const cursorIndex = findInsertionEnd(previousText, nextText);
  if (cursorIndex === null || !/[ \u3000]/.test(nextText[cursorIndex - 1])) {
    return null;
  }
  const textBeforeSpace = nextText.slice(0, cursorIndex - 1);
  const token = textBeforeSpace.split(/\s/).at(-1);

  for (const word of [token, token.replace(LEADING_PUNCTUATION_PATTERN, '')]) {
    const abbreviation = abbreviations.find(
      ({shortcut}) => shortcut.normalize() === word.normalize(),
    );
    const isEndOfExpansion = abbreviations.some(
      ({expansion}) =>
        expansion.length > word.length && textBeforeSpace.endsWith(expansion),
    );
    if (abbreviation && !isEndOfExpansion) {
      return joinAtCursor(
        textBeforeSpace.slice(0, -word.length) +
          abbreviation.expansion +
          nextText[cursorIndex - 1],
        nextText.slice(cursorIndex),
      );
    }
  }
  return null;
}

/** Inserts `expansion` as whole words. Returns `{text, cursorIndex}`, or null past the note's limit. */
export function insertExpansion(text, cursorIndex, expansion) {
  const textBefore = text.slice(0, cursorIndex);
  const separator = /\S$/.test(textBefore) ? ' ' : '';
  return joinAtCursor(
    `${textBefore}${separator}${expansion} `,
    text.slice(cursorIndex).replace(/^ /, ''),
  );
}
