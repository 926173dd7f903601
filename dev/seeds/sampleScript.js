import {drawText} from './pdfWriter';

const FONT_SIZE = 12;
const LINE_HEIGHT = 14;
const LINES_PER_PAGE = 49;
const TOP_MARGIN = 92;
const COLUMNS = {sceneNumber: 58, action: 94, dialogue: 166, character: 252};

const drawLine = ({text, x, font = 'Courier'}, y) =>
  drawText(text, {x, y, font, size: FONT_SIZE});

function wrapText(text, x, maxLength) {
  const linePattern = new RegExp(`\\S.{0,${maxLength - 1}}(?= |$)`, 'g');
  return text.match(linePattern).map(line => ({text: line, x}));
}

function layOutElement(element) {
  if (typeof element === 'string') {
    return wrapText(element, COLUMNS.action, 60);
  }
  const [character, dialogue] = element;
  return [
    {text: character, x: COLUMNS.character},
    ...wrapText(dialogue, COLUMNS.dialogue, 35),
  ];
}

function layOutScene({number, heading, elements}) {
  const text = `${number.padEnd(5)}${heading.padEnd(62)}${number}`;
  return [
    [{text, x: COLUMNS.sceneNumber, font: 'Courier-Bold'}],
    ...elements.map(layOutElement),
  ];
}

/** Returns the PDF pages of `scenes` in screenplay format, with `header` on each page. */
export function drawScriptPages(header, scenes) {
  const pages = [];
  let lineIndex = LINES_PER_PAGE;
  for (const paragraph of scenes.flatMap(layOutScene)) {
    if (lineIndex + paragraph.length > LINES_PER_PAGE) {
      const text = `${header.padEnd(60)}${pages.length + 1}.`;
      pages.push([drawLine({text, x: COLUMNS.action}, TOP_MARGIN / 2)]);
      lineIndex = 0;
    }
    for (const line of paragraph) {
      pages.at(-1).push(drawLine(line, TOP_MARGIN + lineIndex * LINE_HEIGHT));
      lineIndex += 1;
    }
    lineIndex += 1;
  }
  return pages;
}
