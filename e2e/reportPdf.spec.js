import {expect, test} from '@playwright/test';
import {printPdf} from '../dev/pdfPrinter.mjs';
import {buildReportHtml} from '../src/domain/report/html';
import {getPageGeometry} from '../src/domain/report/metrics';
import {buildShootModel, createUniformTextOptions} from '../test/reportStates';
import {readPdf} from './support/pdf';

const MIN_FONT_SIZE_POINTS = 6.5;
const MIN_MARGIN_POINTS = 20;
const OVERLAP_TOLERANCE_POINTS = 0.5;

// Android's font, one with the metrics of iOS's Helvetica, and a much wider one.
const FONT_FAMILIES = ['Roboto', 'Liberation Sans', 'DejaVu Sans'];

const removeWhitespace = text => text.replace(/\s/g, '');

/** Numbered words, so that a lost or repeated line changes the text. */
function createLongNote(takeIndex) {
  const numberedWords = Array.from(
    {length: 300},
    (_, index) => `hum${takeIndex}x${index}`,
  );
  return numberedWords.join(' ').slice(0, 2000);
}

const SHOOTS = {
  '1 take on 1 track': {takeCount: 1, trackCount: 1},
  '120 takes on 8 tracks': {takeCount: 120, trackCount: 8},
  '16 tracks on Letter paper': {
    takeCount: 30,
    trackCount: 16,
    settings: {paperSize: 'Letter'},
  },
  '2,000-character notes': {
    takeCount: 9,
    getTakeFields: (_take, index) => ({note: createLongNote(index)}),
  },
};

async function printReport(page, options, fontFamily) {
  const model = buildShootModel(options);
  const {widthPoints: width, heightPoints: height} = getPageGeometry(
    model.paperSize,
  );
  const fontRule = fontFamily ? `body { font-family: "${fontFamily}"; }` : '';
  const html = buildReportHtml(model, Date.now()).replace(
    '</style>',
    `${fontRule}</style>`,
  );
  const pdf = await readPdf(await printPdf(page, {html, width, height}));
  test.skip(
    Boolean(fontFamily) &&
      !pdf.items[0].fontName.includes(removeWhitespace(fontFamily)),
    `${fontFamily} is not installed`,
  );
  return {pdf, rows: model.rows};
}

function findOverlaps(items) {
  return items.flatMap((a, index) =>
    items
      .slice(index + 1)
      .filter(
        b =>
          Math.abs(a.y - b.y) < Math.min(a.fontSize, b.fontSize) &&
          Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) >
            OVERLAP_TOLERANCE_POINTS,
      )
      .map(b => [a.text, b.text]),
  );
}

function findItemsInMargin({items, width, height}) {
  return items.filter(
    item =>
      Math.min(item.x, item.y, width - item.x - item.width, height - item.y) <
      MIN_MARGIN_POINTS,
  );
}

/** Resolves the text of each element that exceeds the size that the layout reserved. */
function findOverflows(page) {
  return page
    .locator('th, td, p, footer, .content')
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.scrollWidth > element.clientWidth ||
            (element.matches('.content') &&
              element.offsetHeight >
                parseFloat(getComputedStyle(element).minHeight)),
        )
        .map(element => element.textContent),
    );
}

async function expectLegiblePages(page, pdf) {
  expect(pdf.text.match(/Page \d+ of \d+/g)).toEqual(
    pdf.pages.map((_, index) => `Page ${index + 1} of ${pdf.pages.length}`),
  );
  expect(
    pdf.items.filter(item => item.fontSize < MIN_FONT_SIZE_POINTS),
  ).toEqual([]);
  expect(pdf.pages.flatMap(findItemsInMargin)).toEqual([]);
  expect(pdf.pages.flatMap(({items}) => findOverlaps(items))).toEqual([]);
  expect(await findOverflows(page)).toEqual([]);
}

function expectEachTakeOnce(pdf, rows) {
  expect(pdf.text.match(/(\d\d:){3}\d\d/g)).toEqual(
    rows.map(row => row.startTc),
  );
}

/** A take's note is drawn between its timecode and that of the next take. */
function expectWholeNotes(pdf, rows) {
  const takeTexts = pdf.text
    .split(/(?:\d\d:){3}\d\d/)
    .slice(1)
    .map(removeWhitespace);
  expect(takeTexts).toEqual(
    rows.map(row => expect.stringContaining(removeWhitespace(row.note))),
  );
}

async function expectCompleteReport(page, {pdf, rows}) {
  expectEachTakeOnce(pdf, rows);
  expectWholeNotes(pdf, rows);
  await expectLegiblePages(page, pdf);
}

for (const fontFamily of FONT_FAMILIES) {
  test.describe(`in ${fontFamily}`, () => {
    for (const [title, options] of Object.entries(SHOOTS)) {
      test(`prints ${title}`, async ({page}) => {
        await expectCompleteReport(
          page,
          await printReport(page, options, fontFamily),
        );
      });
    }

    for (const trackCount of [1, 16]) {
      test(`prints 100-character unbroken names with trackCount ${trackCount}`, async ({
        page,
      }) => {
        const options = createUniformTextOptions(
          'W'.repeat(100),
          'Q'.repeat(2000),
        );
        const {pdf, rows} = await printReport(
          page,
          {takeCount: 3, trackCount, ...options},
          fontFamily,
        );

        expectEachTakeOnce(pdf, rows);
        // The day's note and three takes' notes.
        expect(pdf.text.match(/Q/g)).toHaveLength(4 * 2000);
        await expectLegiblePages(page, pdf);
      });
    }
  });
}

test('prints 1,200 takes', async ({page}) => {
  test.slow();
  await expectCompleteReport(page, await printReport(page, {takeCount: 1200}));
});

test('continues a note that is taller than a page', async ({page}) => {
  const lines = createLongNote(0).split(' ').slice(0, 150);
  const {pdf} = await printReport(page, {
    takeCount: 1,
    getTakeFields: () => ({note: lines.join('\n')}),
  });

  expect(pdf.text.match(/hum\w+/g)).toEqual(lines);
  await expectLegiblePages(page, pdf);
});

test('prints only circled takes in a bold font', async ({page}) => {
  const {pdf} = await printReport(page, {takeCount: 4});

  const fileNames = pdf.items.filter(item => item.text.startsWith('NR12_'));
  expect(fileNames.map(item => item.isBold)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

for (const [paperSize, expectedWidth, expectedHeight] of [
  ['A4', 842, 595],
  ['Letter', 792, 612],
]) {
  test(`prints on landscape ${paperSize} paper`, async ({page}) => {
    const {pdf} = await printReport(page, {
      takeCount: 1,
      settings: {paperSize},
    });

    expect(Math.abs(pdf.pages[0].width - expectedWidth)).toBeLessThan(1);
    expect(Math.abs(pdf.pages[0].height - expectedHeight)).toBeLessThan(1);
  });
}

for (const name of [
  'Zoë Åström',
  'Жанна Щербакова',
  '山田太郎',
  'שרה כהן',
  'office traffic',
  '<script>a&amp;b</script>',
]) {
  test(`prints "${name}" as searchable text`, async ({page}) => {
    const {pdf} = await printReport(page, {
      takeCount: 1,
      project: {director: name},
      getTakeFields: () => ({note: name}),
    });

    // pdf.js reads right-to-left words in drawing order, and some ideographs as the radical with the same glyph.
    const text = removeWhitespace(pdf.text).normalize('NFKC');
    for (const word of name.split(' ')) {
      expect(text.split(word).length - 1).toBe(2);
    }
  });
}
