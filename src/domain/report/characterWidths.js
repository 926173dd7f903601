// Advance widths in hundredths of an em. The report prints in the device's own
// font, so each width is an upper bound: for U+0020 to U+007E, the largest of
// DejaVu Sans, Liberation Sans (Helvetica's metrics), Noto Sans and Roboto.
const FIRST_ASCII_CODE = 0x20;
const LAST_ASCII_CODE = 0x7e;
const REGULAR_WIDTHS = [
  32, 41, 46, 84, 64, 96, 78, 28, 40, 40, 56, 84, 32, 37, 32, 42, 64, 64, 64,
  64, 64, 64, 64, 64, 64, 64, 34, 34, 84, 84, 84, 56, 102, 69, 69, 73, 78, 67,
  62, 78, 76, 34, 56, 67, 56, 91, 76, 79, 67, 79, 73, 67, 62, 74, 69, 99, 69,
  67, 69, 40, 42, 40, 84, 56, 50, 62, 64, 55, 64, 62, 36, 64, 64, 28, 28, 58,
  28, 98, 64, 62, 64, 64, 42, 53, 40, 64, 60, 82, 60, 60, 53, 64, 56, 64, 84,
];
const BOLD_WIDTHS = [
  35, 46, 53, 84, 70, 101, 88, 31, 46, 46, 55, 84, 38, 42, 38, 42, 70, 70, 70,
  70, 70, 70, 70, 70, 70, 70, 40, 40, 84, 84, 84, 62, 100, 78, 77, 74, 84, 69,
  69, 83, 84, 39, 56, 78, 64, 100, 84, 86, 74, 86, 78, 73, 69, 82, 78, 111, 78,
  73, 73, 46, 43, 46, 84, 56, 50, 68, 72, 60, 72, 68, 44, 72, 72, 35, 35, 67,
  35, 105, 72, 69, 72, 72, 50, 60, 48, 72, 66, 93, 65, 66, 59, 72, 56, 72, 84,
];

// Other characters take the widths of the first class that matches.
const WIDTH_CLASSES = [
  // Combining marks, joiners and direction controls.
  {pattern: /[\p{Mn}\p{Cf}]/u, regular: 0, bold: 0},
  {pattern: /[·‘’]/, regular: 32, bold: 38},
  {pattern: /[ÆŒœЖШЩЮ\u0633-\u0636]/, regular: 112, bold: 133},
  {pattern: /[©®¼½¾æΜМФЪЫжфшщю]/, regular: 100, bold: 111},
  // Latin, Greek, Cyrillic, Armenian, Hebrew, Arabic; dashes and quotation marks.
  {pattern: /[\u00a0-\u06ff–“”−]/, regular: 80, bold: 90},
  // Symbols and emoji.
  {pattern: /[\u2030-\u2bff\u{10000}-\u{10ffff}]/u, regular: 140, bold: 145},
  // CJK and every other script.
  {pattern: /[^]/, regular: 105, bold: 110},
];

/** Returns the largest expected width of one code point, in hundredths of an em. */
export function getCharacterWidth(character, isBold) {
  const code = character.charCodeAt(0);
  if (code >= FIRST_ASCII_CODE && code <= LAST_ASCII_CODE) {
    return (isBold ? BOLD_WIDTHS : REGULAR_WIDTHS)[code - FIRST_ASCII_CODE];
  }
  const {regular, bold} = WIDTH_CLASSES.find(({pattern}) =>
    pattern.test(character),
  );
  return isBold ? bold : regular;
}
