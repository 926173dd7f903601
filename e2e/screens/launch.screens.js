import {buildProject, buildState, buildTake} from '../../test/builders';
import {test} from '../support/test';

const TAKES = [1, 2, 3].map(take => buildTake({id: `take-${take}`, take}));

/** Opens a project, overwrites one row of its IndexedDB database, and starts the app again. */
async function openWithRow(app, key, json) {
  await app.openApp({state: buildState({takes: TAKES})});
  await app.page.evaluate(
    row =>
      new Promise(resolve => {
        indexedDB.open('tailslate-injected').onsuccess = ({target}) => {
          const transaction = target.result.transaction('entries', 'readwrite');
          transaction.objectStore('entries').put(row.json, row.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    {key, json},
  );
  await app.page.reload();
}

async function captureWithButton(app, buttonName, screenName) {
  await app.getControl('button', buttonName).waitFor();
  await app.captureScreen(screenName);
}

test('slow storage', async ({app, page}) => {
  await page.clock.install();
  // A read request that never completes.
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => new Promise(() => {});
  });
  await app.openApp();
  await app.getText('Opening your projects…').waitFor();
  await app.captureScreen('launch-loading');
  await page.clock.fastForward(30_000);
  await captureWithButton(app, 'Retry', 'launch-timeout');
});

test('unreadable storage', async ({app}) => {
  await app.openApp({faults: ['storageUnreadable']});
  await app.pressButton('Retry');
  await captureWithButton(app, 'Retry', 'launch-read-failed');
});

test('damaged data', async ({app}) => {
  await openWithRow(app, 'v1/day/day-1', '{');
  await captureWithButton(app, 'Retry', 'launch-damaged-data');
});

test('data of a newer version', async ({app}) => {
  await openWithRow(app, 'index', '{"version":1000}');
  await captureWithButton(app, 'Retry', 'launch-newer-version');
});

test('damaged take', async ({app}) => {
  await openWithRow(app, 'v1/take/day-1/take-2', '{');
  await captureWithButton(app, 'Dismiss', 'launch-damaged-take');
});

test('failed save', async ({app}) => {
  await app.openSeedProject();
  await app.setFault('diskFull');
  await app.pressButton(/^New take/);
  await captureWithButton(app, 'Retry', 'launch-save-failed');
  await app.pressButton(/^Take .*Door slam/);
  await app.getField('Note').waitFor();
  await app.pressButton('Retry');
  await app.captureScreen('launch-save-failed-retry');
});

test('unexpected error', async ({app}) => {
  app.expectedConsolePatterns.push(/Objects are not valid as a React child/);
  await app.openApp({
    state: buildState({projects: [buildProject({name: {}})]}),
  });
  await captureWithButton(app, 'Restart', 'launch-unexpected-error');
});
