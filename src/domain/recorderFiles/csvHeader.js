import {CSV_HEADINGS} from '../csvFormat';

export const normalizeHeading = text =>
  text.toLowerCase().replace(/[^a-z0-9]/g, '');

const FIELD_BY_HEADING = new Map([
  ...Object.entries(CSV_HEADINGS).map(([field, heading]) => [
    normalizeHeading(heading),
    field,
  ]),
  ['channels', 'channelCount'],
  ['circle', 'circled'],
  ['comments', 'note'],
  ['duration', 'length'],
  ['file', 'fileName'],
  ['fps', 'frameRate'],
  ['note', 'note'],
  ['tcend', 'endTc'],
  ['tcstart', 'startTc'],
  ['timecode', 'startTc'],
  ['wildtrack', 'wild'],
]);

// `T1`, `Trk 1`, `Track 1`, `Track 1 Character`, `Track 1 Cast`.
const TRACK_HEADING_PATTERN = /^(?:t|tr|trk|track)(\d\d?)(character|cast)?$/;

// Together, these columns identify this app's own export.
const EXPORT_FIELDS = ['dayNumber', 'slate', 'falseStart'];

export function isHeaderRow(cells) {
  return [/^\W*scene\W*$/i, /^\W*take\W*$/i].every(pattern =>
    cells.some(cell => pattern.test(cell)),
  );
}

/**
 * `fieldColumns` maps a field to its column index. `trackColumns` maps a track
 * index to the column indexes `{name, character, cast}`.
 */
export function parseHeader(cells) {
  const fieldColumns = {};
  const trackColumns = new Map();
  cells.map(normalizeHeading).forEach((heading, columnIndex) => {
    const trackMatch = TRACK_HEADING_PATTERN.exec(heading);
    if (trackMatch) {
      const [, digits, part = 'name'] = trackMatch;
      const index = Number(digits);
      trackColumns.set(index, {
        [part]: columnIndex,
        ...trackColumns.get(index),
      });
    } else if (FIELD_BY_HEADING.has(heading)) {
      fieldColumns[FIELD_BY_HEADING.get(heading)] ??= columnIndex;
    }
  });
  return {
    fieldColumns,
    trackColumns,
    columnCount: cells.length,
    isExport: EXPORT_FIELDS.every(field => field in fieldColumns),
  };
}
