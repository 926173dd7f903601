import {
  COLUMN_GAP,
  DAY_NOTE_LABEL_WIDTH,
  FONTS,
  FOOTER_HEIGHT,
  PAGE_MARGIN,
  RING_INSET,
  RING_SIZE,
  RULE_WIDTH,
  SECTION_GAP,
  SUMMARY_MARGIN,
  TABLE_HEAD_HEIGHT,
} from './metrics';

// Helvetica Neue on iOS and Roboto on Android. Printing does not wait for web fonts.
const FONT_FAMILY = '"Helvetica Neue", Roboto, Arial, sans-serif';

const COLORS = {
  text: '#111',
  secondary: '#555',
  falseStart: '#666',
  accent: '#B84400',
  rule: '#DCDCDC',
  shade: '#FFE3CC',
};

const RULE = `${RULE_WIDTH}px solid ${COLORS.rule}`;
const CHANGE_BAR_WIDTH = 2;
// The cells after file, scene, slate, take, start timecode and length.
const TRACK_CELLS = 'td:nth-child(n + 7)';

const FONT_RULES = Object.entries(FONTS)
  .map(
    ([name, {size, lineHeight, isBold}]) =>
      `.${name} { font-size: ${size}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; }`,
  )
  .join('\n');

export function buildStylesheet({contentWidth, contentHeight}, scale) {
  return `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  font-family: ${FONT_FAMILY};
  font-variant-ligatures: no-common-ligatures;
  color: ${COLORS.text};
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
p, td { white-space: pre-line; unicode-bidi: plaintext; text-align: left; }
${FONT_RULES}
.label, .subtitle { color: ${COLORS.secondary}; }

.page { width: ${contentWidth + 2 * PAGE_MARGIN}px; padding: ${PAGE_MARGIN}px ${PAGE_MARGIN}px 0; }
.page + .page { page-break-before: always; }
.content { min-height: ${contentHeight - FOOTER_HEIGHT}px; }

.masthead, footer { display: flex; justify-content: space-between; align-items: flex-end; }
.masthead { padding-bottom: ${SECTION_GAP}px; border-bottom: ${RULE}; }
.masthead, .running-header, .fields, .day-note { margin-bottom: ${SECTION_GAP}px; }
.document-type { color: ${COLORS.accent}; letter-spacing: 1px; }
.title-line { display: flex; align-items: baseline; }
.title-line .subtitle { margin-left: 10px; }
.day p { text-align: right; color: inherit; }
.fields, .day-note, .summary { display: flex; }
.field { margin-right: ${COLUMN_GAP}px; }
.day-note .label { width: ${DAY_NOTE_LABEL_WIDTH}px; margin-top: 1px; }
.day-note .body { width: ${contentWidth - DAY_NOTE_LABEL_WIDTH}px; }
.summary { padding-top: ${SUMMARY_MARGIN}px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: ${scale.fontSize}px; line-height: ${scale.lineHeight}px; }
th, td { padding: 0 ${scale.cellPadding}px; }
th {
  height: ${TABLE_HEAD_HEIGHT}px;
  border-top: 2px solid;
  border-bottom: 1px solid;
  font-size: ${FONTS.columnHead.size}px;
  text-align: left;
  white-space: nowrap;
}
td { border-bottom: ${RULE}; }
${TRACK_CELLS} { border-left: ${RULE}; }
.wrapped-tracks ${TRACK_CELLS} { padding-top: 2px; vertical-align: top; }
td p, small { font-size: ${scale.secondaryFontSize}px; font-weight: 400; color: ${COLORS.secondary}; }
small { line-height: 1; }
.above-note td { border-bottom: 0; }
.note td { vertical-align: top; }
.note td:first-child { text-align: right; }
.false-start { color: ${COLORS.falseStart}; }
.circled { font-weight: 700; }
.number {
  display: inline-block;
  min-width: ${RING_SIZE}px;
  padding: 0 ${RING_INSET}px;
  text-align: center;
}
.circled .number {
  margin: -4px 0;
  padding: 0 ${RING_INSET - 1}px;
  border: 1px solid;
  border-radius: ${RING_SIZE / 2}px;
  line-height: ${RING_SIZE - 2}px;
}
/* The bar marks a change on a black-and-white print that drops the tint. */
.page .changed {
  padding-left: ${scale.cellPadding + RULE_WIDTH - CHANGE_BAR_WIDTH}px;
  border-left: ${CHANGE_BAR_WIDTH}px solid ${COLORS.accent};
  background: ${COLORS.shade};
}

footer { height: ${FOOTER_HEIGHT}px; }
footer p { white-space: nowrap; }
.legend > * + * { margin-left: 8px; }
.legend .changed { padding: 1px 4px; }
`;
}
