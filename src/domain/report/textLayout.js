import {getCharacterWidth} from './characterWidths';

// A font is `{size, isBold}`. Sizes and widths are in CSS pixels.

function sumCharacterWidths(text, isBold) {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character, isBold);
  }
  return width;
}

/** Returns an upper bound of the width of `text` on one line. */
export function measureText(text, font) {
  return Math.ceil((sumCharacterWidths(text, font.isBold) * font.size) / 100);
}

/** Reduces each run of whitespace to one line break if it has any, else to one space. */
function collapseWhitespace(text) {
  return text
    .trim()
    .replace(/\s{2,}|[^\S ]/g, run => (/[\r\n]/.test(run) ? '\n' : ' '));
}

/**
 * Splits `text` into lines of at most `maxWidth`, between words where possible.
 * Each line keeps its trailing space or line break.
 */
export function wrapText(text, font, maxWidth) {
  const source = collapseWhitespace(text);
  const widthLimit = (maxWidth * 100) / font.size;
  const lines = [];
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;
  let index = 0;

  function endLine(endIndex, carriedWidth) {
    lines.push(source.slice(lineStart, endIndex));
    lineStart = wordStart = endIndex;
    lineWidth = wordWidth = carriedWidth;
  }

  for (const character of source) {
    const width = getCharacterWidth(character, font.isBold);
    if (character === '\n') {
      endLine(index + 1, 0);
    } else if (character === ' ') {
      lineWidth += width;
      wordStart = index + 1;
      wordWidth = 0;
    } else {
      if (lineWidth + width > widthLimit && wordStart > lineStart) {
        endLine(wordStart, wordWidth);
      }
      if (lineWidth + width > widthLimit && index > lineStart) {
        endLine(index, 0);
      }
      lineWidth += width;
      wordWidth += width;
    }
    index += character.length;
  }
  if (lineStart < source.length) {
    endLine(source.length, 0);
  }
  return lines;
}
