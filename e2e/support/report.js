import {expect} from '@playwright/test';
import {readPdf} from './pdf';

/** Waits until the viewer has drawn the pages on screen. */
export async function waitForReportPages({page}) {
  await expect(page.getByTestId('pdf-page-1')).toBeVisible({timeout: 60_000});
  await expect(
    page.locator('[data-testid^=pdf-page][aria-busy=true]'),
  ).toHaveCount(0);
}

/** Opens the Report preview from the Report tab, and waits for its pages. */
export async function openReportPreview(app) {
  await app.pressButton('Generate PDF');
  await waitForReportPages(app);
}

/** Resolves the `readPdf` result of the report file that was stored last. */
export async function readStoredReport(app) {
  const base64 = await app.page.evaluate(() => {
    const {fileSystem} = window.preview.fakes;
    const filePath = [...fileSystem.files.keys()].findLast(path =>
      path.includes('/reports/'),
    );
    return fileSystem.getBytes(filePath).toString('base64');
  });
  return readPdf(Buffer.from(base64, 'base64'));
}
