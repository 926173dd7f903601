// What the CSV export writes and the CSV import reads back.

export const CSV_HEADINGS = {
  dayNumber: 'Day',
  date: 'Date',
  roll: 'Roll',
  fileName: 'File Name',
  scene: 'Scene',
  slate: 'Slate',
  take: 'Take',
  startTc: 'Start TC',
  endTc: 'End TC',
  length: 'Length',
  frameRate: 'Frame Rate',
  circled: 'Circled',
  falseStart: 'False Start',
  wild: 'Wild',
  note: 'Notes',
};

/** The cell of an armed track without a name. An empty cell is a track that is not armed. */
export const UNNAMED_TRACK = '(no name)';

/**
 * Text that the export prefixes with an apostrophe, so that a spreadsheet does
 * not evaluate it. Leading apostrophes match too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
