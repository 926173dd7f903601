import {format} from 'date-fns/format';
import escapeHtml from 'escape-html';
import {joinParts} from './markup';
import {FONTS} from './metrics';
import {measureText} from './textLayout';

const LEGEND_HTML =
  '<p class="legend"><b>Bold, ringed</b> circled take <b>FS</b> false start <b>WT</b> wild track ' +
  '<span class="changed">Shaded</span> track changed since the take above</p>';
// Upper bound of the width of the legend and of all details but the project's name.
const FIXED_TEXT_WIDTH = 820;

/** Returns `renderFooter(pageNumber, pageCount)`. */
export function createFooterRenderer(
  {project, day},
  generatedAt,
  contentWidth,
) {
  // A name that does not fit is left to the page's header, which prints it whole.
  const isNameWithinWidth =
    measureText(project.name, FONTS.label) <= contentWidth - FIXED_TEXT_WIDTH;
  const detailsHtml = escapeHtml(
    joinParts([
      isNameWithinWidth ? project.name : '',
      `Day ${day.dayNumber}`,
      `generated ${format(generatedAt, 'd MMM yyyy HH:mm')}`,
    ]),
  );
  return (pageNumber, pageCount) =>
    `<footer class="label">${LEGEND_HTML}<p>${detailsHtml} · Page ${pageNumber} of ${pageCount}</p></footer>`;
}
