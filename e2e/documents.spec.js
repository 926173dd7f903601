import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildState} from '../test/builders';
import {
  buildNumberedPdf,
  DAMAGED_PDF,
  importAndOpenDocument,
  LOCKED_PDF,
  LOCKED_PDF_PASSWORD,
  pickDocument,
  PNG_SIGNATURE,
  waitForPdfPage,
} from './support/documents';
import {expect, test} from './support/test';

const {SAMPLES_DIRECTORY} = process.env;

test.beforeEach(async ({app}) => {
  await app.openApp({state: buildState()});
  await app.pressTab('Documents');
});

test('imports a PDF and pages through it', async ({app, page}) => {
  await importAndOpenDocument(app, 'Сцены 100%', buildNumberedPdf(120));
  await expect(await waitForPdfPage(app, 1)).toHaveText('Scene 1.');

  await app.pressButton('Next page');
  await expect(await waitForPdfPage(app, 2)).toHaveText('Scene 2.');

  await page.getByRole('document', {name: 'PDF'}).press('PageDown');
  await app.pressButton('Page 3 of 120, go to page');
  await app.fillField('Page', '97');
  await app.pressButton('Go');
  await expect(await waitForPdfPage(app, 97)).toHaveText('Scene 97.');
});

test('reopens a PDF at the page where it was left', async ({app}) => {
  await importAndOpenDocument(app, 'Script', buildNumberedPdf(5));
  await app.pressButton('Next page');
  await app.pressButton('Back');

  await app.pressButton('Script, Whole project · page 2 of 5');
  await expect(await waitForPdfPage(app, 2)).toHaveText('Scene 2.');
});

test('zooms in on a double tap', async ({app, page}) => {
  await importAndOpenDocument(app, 'Script', buildNumberedPdf(2));
  const pdfPage = await waitForPdfPage(app, 1);

  await pdfPage.dblclick();
  expect((await pdfPage.boundingBox()).width).toBeGreaterThan(
    2 * page.viewportSize().width,
  );
});

test('opens a locked PDF with its password', async ({app}) => {
  await importAndOpenDocument(app, 'Final scene', LOCKED_PDF);
  await app.fillField('Password', LOCKED_PDF_PASSWORD);
  await app.pressButton('Unlock');
  await expect(await waitForPdfPage(app, 1)).toContainText('The ferry leaves');
});

test('says that a truncated PDF is damaged', async ({app}) => {
  await importAndOpenDocument(app, 'Pink pages', DAMAGED_PDF);
  await expect(app.getText('This PDF is damaged')).toBeVisible();
});

test('refuses a renamed image', async ({app}) => {
  await pickDocument(app, 'photo.pdf', PNG_SIGNATURE);
  await expect(app.getText('“photo.pdf” is not a PDF.')).toBeVisible();
});

test.describe('screenplays from SAMPLES_DIRECTORY', () => {
  test.skip(!SAMPLES_DIRECTORY, 'SAMPLES_DIRECTORY is not set');

  for (const [fileName, pageCount, expectedText] of [
    ['screenplay_client.pdf', 4, 'INT. BASIC BLOCKS'],
    ['screenplay_cyrillic.pdf', 2, 'ЛОРЕМ ИПСУМ'],
    ['screenplay_jp.pdf', 3, /[ぁ-ん]/],
  ]) {
    test(`draws every page of ${fileName}`, async ({app}) => {
      const bytes = readFileSync(path.join(SAMPLES_DIRECTORY, 'pdf', fileName));
      await importAndOpenDocument(app, 'Screenplay', bytes);

      let text = await (await waitForPdfPage(app, 1)).textContent();
      for (let pageNumber = 2; pageNumber <= pageCount; pageNumber += 1) {
        await app.pressButton('Next page');
        text += await (await waitForPdfPage(app, pageNumber)).textContent();
      }

      await expect(
        app.getText(`Page ${pageCount} of ${pageCount}`),
      ).toBeVisible();
      expect(text).toMatch(expectedText);
    });
  }
});
