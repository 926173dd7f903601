import {MAX_NAME_LENGTH} from '../constants/limits';
import {padNumber} from './formats';
import {incrementDigits} from './takeNumbering';

const FILE_NAME_PATTERN = /^(.*?)(\d+)(\.[a-z]\w*)?$/i;

// One digit is often a track number, and six or more are a date or a time.
const MIN_COUNTER_DIGITS = 2;
const MAX_COUNTER_DIGITS = 5;

const escapePattern = text => text.trim().replace(/[^\w\s]/g, '\\$&');

/** Matches a stem that ends in the take's scene and slate, such as `12AT` or `Sc12-A_`. */
function matchSetup(stem, {scene, slate}) {
  if (scene.trim() === '') {
    return null;
  }
  const slatePattern =
    slate.trim() === '' ? '()' : `([-_ .]?)${escapePattern(slate)}`;
  return new RegExp(
    `^((?:.*[-_ .])?(?:scene|sc|s)?)${escapePattern(scene)}${slatePattern}([-_ .]?(?:take|tk|t)?)$`,
    'i',
  ).exec(stem);
}

function buildNextFileName(previousTake, nextLabel) {
  const match = FILE_NAME_PATTERN.exec(previousTake.fileName.trim());
  if (!match) {
    return '';
  }
  const [, stem, digits, extension = ''] = match;

  const setupMatch = matchSetup(stem, previousTake);
  if (setupMatch) {
    if (Number(digits) !== previousTake.take) {
      return '';
    }
    const [, prefix, slateSeparator, takeSeparator] = setupMatch;
    const setup = [nextLabel.scene.trim(), nextLabel.slate.trim()]
      .filter(Boolean)
      .join(slateSeparator);
    return (
      prefix +
      setup +
      takeSeparator +
      padNumber(nextLabel.take, digits.length) +
      extension
    );
  }

  const isCounter =
    digits.length >= MIN_COUNTER_DIGITS && digits.length <= MAX_COUNTER_DIGITS;
  return isCounter ? stem + incrementDigits(digits) + extension : '';
}

/** Returns the file name that follows `previousTake`'s, or an empty string without a clear pattern. */
export function predictFileName(previousTake, nextLabel) {
  const fileName = previousTake
    ? buildNextFileName(previousTake, nextLabel)
    : '';
  return fileName.length <= MAX_NAME_LENGTH ? fileName : '';
}
