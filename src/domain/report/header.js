import escapeHtml from 'escape-html';
import {formatLongDate} from '../calendarDate';
import {joinDetails} from '../formats';
import {formatFrameRate} from '../frameRates';
import {formatSampleRate} from '../sampleRates';
import {layOutHeaderFields} from './headerFields';
import {joinParts, renderLines} from './markup';
import {
  COLUMN_GAP,
  DAY_NOTE_LABEL_WIDTH,
  FONTS,
  RULE_WIDTH,
  SECTION_GAP,
} from './metrics';
import {measureText, wrapText} from './textLayout';
import {sumValues} from './widths';

/** `fontName` is a key of FONTS, and a class of the stylesheet. */
function layOutParagraph(text, fontName, width) {
  const lines = wrapText(text, FONTS[fontName], width);
  return {
    height: lines.length * FONTS[fontName].lineHeight,
    html: `<p class="${fontName}">${renderLines(lines)}</p>`,
  };
}

function stackParts(parts) {
  return {
    height: sumValues(parts.map(part => part.height)),
    html: parts.map(part => part.html).join(''),
  };
}

/** Sets `subtitle` beside `title` when both fit one line, else below a smaller title. */
function layOutTitle({title, subtitle, fontName, width}) {
  const lineWidth =
    measureText(title, FONTS[fontName]) +
    COLUMN_GAP +
    measureText(subtitle, FONTS.subtitle);
  const subtitlePart = layOutParagraph(subtitle, 'subtitle', width);
  if (lineWidth > width) {
    return stackParts([layOutParagraph(title, 'heading', width), subtitlePart]);
  }
  const {height, html} = layOutParagraph(title, fontName, width);
  return {
    height,
    html: `<div class="title-line" style="height:${height}px">${html}${subtitlePart.html}</div>`,
  };
}

function layOutMasthead({project, day}, contentWidth) {
  const dayTitle = `Day ${day.dayNumber}`;
  const date = formatLongDate(day.date);
  const dayWidth = Math.max(
    measureText(dayTitle, FONTS.dayTitle),
    measureText(date, FONTS.subtitle),
  );
  const width = contentWidth - dayWidth - COLUMN_GAP;
  const title = layOutTitle({
    title: project.name,
    subtitle: project.production,
    fontName: 'title',
    width,
  });
  const textHeight = Math.max(
    FONTS.value.lineHeight + title.height,
    FONTS.dayTitle.lineHeight + FONTS.subtitle.lineHeight,
  );
  return {
    height: textHeight + 2 * SECTION_GAP + RULE_WIDTH,
    html:
      `<div class="masthead"><div style="width:${width}px"><p class="value document-type">SOUND REPORT</p>${title.html}</div>` +
      `<div class="day"><p class="dayTitle">${escapeHtml(dayTitle)}</p><p class="subtitle">${date}</p></div></div>`,
  };
}

/** Returns `{height, html}` of the first page's header. */
export function layOutFirstHeader(model, contentWidth) {
  return stackParts([
    layOutMasthead(model, contentWidth),
    ...layOutHeaderFields(model, contentWidth),
  ]);
}

/** Returns `{height, html}` of the header of every later page. */
export function layOutRunningHeader({project, day}, contentWidth) {
  const {height, html} = layOutTitle({
    title: joinParts([project.name, `Day ${day.dayNumber}`]),
    subtitle: joinDetails(
      formatLongDate(day.date),
      formatFrameRate(project.frameRate),
      formatSampleRate(project.sampleRate),
    ),
    fontName: 'heading',
    width: contentWidth,
  });
  return {
    height: height + SECTION_GAP,
    html: `<div class="running-header">${html}</div>`,
  };
}

/** Returns the day's note as a block for `paginateBlocks`. An empty note has no lines. */
export function createDayNoteBlock({day}, contentWidth) {
  const lines = wrapText(
    day.note,
    FONTS.body,
    contentWidth - DAY_NOTE_LABEL_WIDTH,
  );
  return {
    section: 'dayNote',
    lineCount: lines.length,
    lineHeight: FONTS.body.lineHeight,
    padding: SECTION_GAP,
    render: ({start, end}) =>
      `<div class="day-note"><p class="label">Day note</p><p class="body">${renderLines(lines.slice(start, end))}</p></div>`,
  };
}
