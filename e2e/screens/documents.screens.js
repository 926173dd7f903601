import {buildDay, buildState} from '../../test/builders';
import {buildDocument} from '../../test/fileRecordBuilders';
import {
  buildNumberedPdf,
  DAMAGED_PDF,
  importAndOpenDocument,
  LOCKED_PDF,
  pickDocument,
  PNG_SIGNATURE,
  waitForPdfPage,
} from '../support/documents';
import {expect, test} from '../support/test';

const LONG_TITLE =
  'Night Run, second goldenrod revision with the rewritten harbour sequence and the alternative ending';

test('documents, empty', async ({app}) => {
  await app.openApp({state: buildState()});
  await app.pressTab('Documents');
  await app.captureScreen('documents-empty');
});

test('documents, list', async ({app}) => {
  await app.openSeedProject();
  await app.pressTab('Documents');
  await app.captureScreen('documents-list');
  await app.pressControl('radio', 'All days');
  await app.captureScreen('documents-all-days');
  await app.pressButton('Options for Call sheet day 12');
  await app.captureScreen('documents-menu');
  await app.pressButton('Delete document');
  await expect(app.getControl('button', 'Delete')).toBeVisible();
  await app.captureScreen('documents-delete');
});

test('documents, import', async ({app}) => {
  await app.openSeedProject();
  await app.pressTab('Documents');
  await pickDocument(app, 'IMG_2041.pdf', PNG_SIGNATURE);
  await expect(app.getText('is not a PDF')).toBeVisible();
  await app.captureScreen('documents-not-a-pdf');
  await pickDocument(app, 'NR_Call_Sheet_Day_12_v2.pdf', buildNumberedPdf(2));
  await expect(app.getField('Title')).toBeVisible();
  await app.captureScreen('documents-import');
  await app.pressButton(/^Day, /);
  await app.captureScreen('documents-import-day');
});

test('documents, long title on another day', async ({app}) => {
  const otherDay = buildDay({id: 'day-2', dayNumber: 2, isCurrent: false});
  const documents = [buildDocument({title: LONG_TITLE, dayId: otherDay.id})];
  await app.openApp({
    state: buildState({days: [buildDay(), otherDay], documents}),
  });
  await app.pressTab('Documents');
  await app.captureScreen('documents-empty-day');
  await app.pressControl('radio', 'All days');
  await app.captureScreen('documents-long');
  await app.pressButton(/^Night Run, second/);
  await expect(app.getText('This PDF is missing')).toBeVisible();
  await app.captureScreen('viewer-missing');
});

test('viewer', async ({app}) => {
  await app.openSeedProject();
  await app.pressTab('Documents');
  await app.pressButton(/^Call sheet day 12,/);
  await waitForPdfPage(app, 1);
  await app.captureScreen('viewer-call-sheet');
  await app.pressButton('Back');
  await app.pressButton(/^Shooting script/);
  await waitForPdfPage(app, 2);
  await app.captureScreen('viewer-script');
  await app.pressButton(/go to page$/);
  await app.fillField('Page', '40');
  await app.pressButton('Go');
  await app.captureScreen('viewer-go-to-page');
});

test('viewer, locked and damaged', async ({app}) => {
  await app.openApp({state: buildState()});
  await app.pressTab('Documents');
  await importAndOpenDocument(app, 'Final scene', LOCKED_PDF);
  await app.fillField('Password', 'harbour');
  await app.captureScreen('viewer-locked');
  await app.pressButton('Unlock');
  await expect(app.getText('That password is wrong')).toBeVisible();
  await app.captureScreen('viewer-wrong-password');
  await app.pressButton('Back');
  await importAndOpenDocument(app, 'Pink pages', DAMAGED_PDF);
  await expect(app.getText('This PDF is damaged')).toBeVisible();
  await app.captureScreen('viewer-damaged');
});
