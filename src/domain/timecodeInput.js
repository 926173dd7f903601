const FOUR_FIELDS_PATTERN = /^\d*:\d*:\d*:\d{1,2}$/;

/**
 * Formats typed or pasted text, inserting a colon after each pair of digits.
 * Text with all four fields keeps them, so an edit in the middle shifts no digits.
 */
export function formatTimecodeInput(text) {
  const normalizedText = text.trim().replace(/[.;]/g, ':');
  if (FOUR_FIELDS_PATTERN.test(normalizedText)) {
    return normalizedText;
  }
  const digitPairs = text.replace(/\D/g, '').match(/\d{1,2}/g) ?? [];
  return digitPairs.slice(0, 4).join(':');
}
