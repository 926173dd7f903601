import escapeHtml from 'escape-html';
import {createFooterRenderer} from './footer';
import {
  createDayNoteBlock,
  layOutFirstHeader,
  layOutRunningHeader,
} from './header';
import {FOOTER_HEIGHT, getPageGeometry, TABLE_HEAD_HEIGHT} from './metrics';
import {paginateBlocks} from './pagination';
import {buildStylesheet} from './stylesheet';
import {createSummaryBlock} from './summary';
import {createTakeBlocks, renderTableHead} from './table';
import {computeTableLayout} from './tableLayout';

// Both platforms print in a web view that runs scripts, and Android's can read files.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function renderSection(fragments, section) {
  return fragments
    .filter(({block}) => block.section === section)
    .map(({block, range}) => block.render(range))
    .join('');
}

/**
 * Returns the printable document of a report model. `generatedAt` is a timestamp.
 * Pages are split here, because iOS repeats no table head and numbers no pages.
 */
export function buildReportHtml(model, generatedAt) {
  const geometry = getPageGeometry(model.paperSize);
  const {contentWidth, contentHeight} = geometry;
  const tableLayout = computeTableLayout(model, contentWidth);
  const firstHeader = layOutFirstHeader(model, contentWidth);
  const runningHeader = layOutRunningHeader(model, contentWidth);
  const tableHeadHtml = renderTableHead(tableLayout);
  const renderFooter = createFooterRenderer(model, generatedAt, contentWidth);

  const availableHeight = contentHeight - TABLE_HEAD_HEIGHT - FOOTER_HEIGHT;
  const pages = paginateBlocks(
    [
      createDayNoteBlock(model, contentWidth),
      ...createTakeBlocks(model.rows, tableLayout),
      createSummaryBlock(model, contentWidth),
    ],
    {
      firstPageHeight: availableHeight - firstHeader.height,
      pageHeight: availableHeight - runningHeader.height,
    },
  );

  const pagesHtml = pages.map(
    (fragments, index) => `<section class="page"><div class="content">
${index === 0 ? firstHeader.html : runningHeader.html}
${renderSection(fragments, 'dayNote')}
<table>${tableHeadHtml}<tbody>${renderSection(fragments, 'table')}</tbody></table>
${renderSection(fragments, 'summary')}
</div>${renderFooter(index + 1, pages.length)}</section>`,
  );
  const title = `${model.project.name} - Day ${model.day.dayNumber} - Sound Report`;

  return `<!DOCTYPE html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(title)}</title>
<style>${buildStylesheet(geometry, tableLayout.scale)}</style>
</head><body>${pagesHtml.join('')}</body></html>`;
}
