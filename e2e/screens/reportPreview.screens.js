import {updateSettings} from '../../src/stores/slices/settings';
import {buildState} from '../../test/builders';
import {openReportPreview, waitForReportPages} from '../support/report';
import {expect, test} from '../support/test';

for (const seed of ['sample', 'long']) {
  test(`report preview, ${seed}`, async ({app}) => {
    await app.openSeedProject({seed});
    await openReportPreview(app);
    await app.captureScreen(`preview-ready-${seed}`);
    await app.pressButton('Share');
    await app.captureScreen(`preview-share-${seed}`);
  });
}

test('report preview while generating', async ({app, page}) => {
  // The request stays pending.
  await page.route('**/__print-pdf', () => {});
  await app.openSeedProject();
  await app.pressButton('Generate PDF');
  await expect(app.getText('Generating the PDF')).toBeVisible();
  await app.captureScreen('preview-generating');
});

test('report preview after a failed first generation', async ({app}) => {
  await app.openSeedProject({faults: ['pdfFails']});
  await app.pressButton('Generate PDF');
  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await app.captureScreen('preview-failed');
});

test('outdated report preview', async ({app, page}) => {
  await app.openSeedProject();
  await openReportPreview(app);
  await page.evaluate(
    action => window.preview.store.dispatch(action),
    updateSettings({mixerPhone: '+44 7700 900123'}),
  );
  await app.captureScreen('preview-outdated');
  await app.setFault('pdfFails');
  await app.pressButton('Update');
  await expect(app.getControl('button', 'Retry')).toBeVisible();
  await waitForReportPages(app);
  await app.captureScreen('preview-update-failed');
});

test('report preview of a day without takes', async ({app}) => {
  await app.openApp({state: buildState()});
  await app.pressButton('Generate PDF');
  await app.captureScreen('preview-no-takes');
});
