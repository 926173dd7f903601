import {formatNumber, joinDetails} from '../formats';
import {formatFrameRate} from '../frameRates';
import {formatSampleRate} from '../sampleRates';
import {joinParts, renderField} from './markup';
import {COLUMN_GAP, FONTS, SECTION_GAP} from './metrics';
import {measureText, wrapText} from './textLayout';
import {fitWidths, sumValues} from './widths';

// A few fields stay together on the left instead of spreading over the page.
const MAX_COLUMN_GROWTH = 60;

function formatTakeCounts(rows) {
  const circledCount = rows.filter(row => row.circled).length;
  const wildCount = rows.filter(row => row.wild).length;
  return joinDetails(
    formatNumber(rows.length),
    circledCount > 0 && `${formatNumber(circledCount)} circled`,
    wildCount > 0 && `${formatNumber(wildCount)} wild`,
  );
}

function listFields({project, day, mixer, rows}) {
  const bitDepth = project.bitDepth && `${project.bitDepth}-bit`;
  return [
    ['Sound mixer', joinParts([mixer.name, mixer.phone, mixer.email])],
    ['Boom operator', project.boomOperator],
    ['Director', project.director],
    ['Location', day.location],
    ['Roll', day.roll],
    ['Recorder', project.recorder],
    ['Frame rate', formatFrameRate(project.frameRate)],
    [
      'Sample rate',
      joinDetails(formatSampleRate(project.sampleRate), bitDepth),
    ],
    ['Tone', project.tone],
    ['Takes', formatTakeCounts(rows)],
  ]
    .filter(([, value]) => value.trim())
    .map(([label, value]) => ({
      label,
      value,
      width:
        COLUMN_GAP +
        Math.max(
          measureText(label, FONTS.label),
          measureText(value, FONTS.value),
        ),
    }));
}

/** Returns one row of fields when they fit `contentWidth`, else two. */
function splitIntoRows(fields, contentWidth) {
  if (sumValues(fields.map(field => field.width)) <= contentWidth) {
    return [fields];
  }
  const columnCount = Math.ceil(fields.length / 2);
  return [fields.slice(0, columnCount), fields.slice(columnCount)];
}

function layOutRow(fields, columnWidths) {
  const cells = fields.map(({label, value}, index) => {
    const width = columnWidths[index] - COLUMN_GAP;
    return {label, width, lines: wrapText(value, FONTS.value, width)};
  });
  const lineCount = Math.max(...cells.map(cell => cell.lines.length));
  return {
    height:
      FONTS.label.lineHeight + lineCount * FONTS.value.lineHeight + SECTION_GAP,
    html: `<div class="fields">${cells.map(renderField).join('')}</div>`,
  };
}

/** Returns `{height, html}` for each row of the header's non-empty fields. */
export function layOutHeaderFields(model, contentWidth) {
  const fieldRows = splitIntoRows(listFields(model), contentWidth);
  const preferredWidths = fieldRows[0].map((_field, index) =>
    Math.max(...fieldRows.map(fields => fields[index]?.width ?? 0)),
  );
  const columnWidths = fitWidths(
    preferredWidths,
    contentWidth,
    MAX_COLUMN_GROWTH,
  );
  return fieldRows.map(fields => layOutRow(fields, columnWidths));
}
