import {MAX_DAY_NUMBER, MAX_TAKE_NUMBER} from '../constants/limits';
import {formatNumber} from './formats';

// Each function returns the message for the user, or null when the input is valid.

export function getWholeNumberError(text, minimum, maximum) {
  const isValid =
    /^\d+$/.test(text.trim()) &&
    Number(text) >= minimum &&
    Number(text) <= maximum;
  return isValid
    ? null
    : `Use a number from ${minimum} to ${formatNumber(maximum)}.`;
}

export function getProjectNameError(name) {
  return name.trim() === '' ? 'Give the project a name.' : null;
}

export function getTakeNumberError(text) {
  return getWholeNumberError(text, 1, MAX_TAKE_NUMBER);
}

/** Day 0 is a test or pre-shoot day. */
export function getDayNumberError(text, otherDays) {
  const isUsed = otherDays.some(day => day.dayNumber === Number(text));
  return (
    getWholeNumberError(text, 0, MAX_DAY_NUMBER) ??
    (isUsed ? `There is already a Day ${Number(text)}.` : null)
  );
}

export function getCastMemberError({character, name}) {
  return `${character}${name}`.trim() === ''
    ? 'Type a character or a name.'
    : null;
}

export function getShortcutError(text, otherAbbreviations) {
  const shortcut = text.trim().normalize();
  if (shortcut === '') {
    return 'Type a shortcut.';
  }
  if (/\s/.test(shortcut)) {
    return 'A shortcut is one word, with no spaces.';
  }
  const conflict = otherAbbreviations.find(
    abbreviation => abbreviation.shortcut.normalize() === shortcut,
  );
  return conflict
    ? `“${shortcut}” already stands for “${conflict.expansion}”.`
    : null;
}

export function getExpansionError(text) {
  return text.trim() === '' ? 'Type what the shortcut stands for.' : null;
}
