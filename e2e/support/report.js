import {expect} from '@playwright/test';
import {readPdf} from './pdf';

/** Opens the Report preview from the Report tab, and waits for its first page. */
export async function openReportPreview(app) {
  await app.pressButton('Generate PDF');
  await expect(app.getText(/^Page 1 of/)).toBeVisible({timeout: 60_000});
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
