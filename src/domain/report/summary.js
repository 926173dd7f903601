import {formatTakeLabel} from '../formats';
import {isolateDirection, joinParts, renderField} from './markup';
import {COLUMN_GAP, FONTS, SUMMARY_MARGIN} from './metrics';
import {measureText, wrapText} from './textLayout';
import {fitWidths} from './widths';

// A longer note is printed only in its take's row.
const MAX_WILD_NOTE_LENGTH = 80;
const MAX_COLUMN_GROWTH = 24;

function formatLabel({scene, slate, take}) {
  return formatTakeLabel(
    {scene: isolateDirection(scene), slate: isolateDirection(slate), take},
    '/',
  );
}

function formatWildTrack(row) {
  const note = row.note.length <= MAX_WILD_NOTE_LENGTH ? row.note : '';
  return joinParts([
    row.fileName || formatLabel(row),
    note.replace(/\s+/g, ' ').trim(),
  ]);
}

/** Returns the lists of circled takes and wild tracks as a block for `paginateBlocks`. */
export function createSummaryBlock({rows}, contentWidth) {
  const lists = [
    {
      label: 'Circled takes',
      paragraphs: [joinParts(rows.filter(row => row.circled).map(formatLabel))],
    },
    {
      label: 'Wild tracks',
      paragraphs: rows.filter(row => row.wild).map(formatWildTrack),
    },
  ];
  const preferredWidths = lists.map(({label, paragraphs}) =>
    Math.max(
      measureText(label, FONTS.label),
      ...paragraphs.map(text => measureText(text, FONTS.value)),
    ),
  );
  const widths = fitWidths(
    preferredWidths,
    contentWidth - lists.length * COLUMN_GAP,
    MAX_COLUMN_GROWTH,
  );
  const columns = lists.map(({label, paragraphs}, index) => ({
    label,
    width: widths[index],
    lines: wrapText(
      paragraphs.join('\n') || 'None',
      FONTS.value,
      widths[index],
    ),
  }));

  return {
    section: 'summary',
    lineCount: Math.max(...columns.map(column => column.lines.length)),
    lineHeight: FONTS.value.lineHeight,
    padding: SUMMARY_MARGIN + FONTS.label.lineHeight,
    render({start, end}) {
      const fields = columns
        .filter(column => column.lines.length > start)
        .map(column =>
          renderField({...column, lines: column.lines.slice(start, end)}),
        );
      return `<div class="summary">${fields.join('')}</div>`;
    },
  };
}
