import {connectBridge, openRecorderTab} from '../support/recorder';
import {expect, test} from '../support/test';

async function openTimecodeTab(app, faults) {
  await app.openSeedProject({faults});
  await app.pressTab('Timecode');
}

async function connectMaster(app) {
  await app.pressButton('Connect');
  await app.pressButton(/^Cart master/);
}

test('timecode without hardware', async ({app}) => {
  await openTimecodeTab(app);
  await app.captureScreen('timecode-no-source');
  await app.pressButton('Edit timecode');
  await app.fillField('New timecode', '10000025');
  await app.pressButton('Set timecode');
  await app.captureScreen('timecode-edit-error');
  await app.fillField('New timecode', '10000000');
  await app.pressButton('Set timecode');
  await app.captureScreen('timecode-set-by-hand');
  await app.pressTab('Report');
  await app.pressButton(/^Take .*Door slam/);
  await app.fillField('Start TC', '');
  await app.getControl('button', 'Use hand-set clock').scrollIntoViewIfNeeded();
  await app.captureScreen('timecode-editor-offer');
});

test('timecode devices', async ({app}) => {
  await openTimecodeTab(app);
  await app.pressButton('Connect');
  await expect(app.getText('Cart master')).toBeVisible();
  await app.captureScreen('timecode-connect');
  await app.pressButton(/^Cart master/);
  await app.captureScreen('timecode-devices');
  await app.setFault('deviceSilent');
  await app.pressButton('Master unit options');
  await app.captureScreen('timecode-master-menu');
  await app.pressButton('Close');
  await app.pressButton(/^B camera/);
  await app.captureScreen('timecode-device-menu');
  await app.pressButton(/^Turn on continuous jam/);
  await app.captureScreen('timecode-jamming');
  await app.getText('No signal').scrollIntoViewIfNeeded();
  await app.captureScreen('timecode-locked-and-stale');
});

test('timecode change while rolling', async ({app}) => {
  await openRecorderTab(app);
  await connectBridge(app);
  await app.pressButton('Record');
  await app.pressTab('Timecode');
  await app.pressButton('Set from clock');
  await app.captureScreen('timecode-rolling');
});

test('master unit lost', async ({app}) => {
  await openTimecodeTab(app);
  await connectMaster(app);
  await expect(app.getText('6 devices')).toBeVisible();
  await app.setFault('masterSilent');
  await app.pressButton('Jam all');
  await app.getText(/didn’t confirm/).waitFor();
  await app.captureScreen('timecode-unacknowledged');
  await expect(app.getText('Master unit not reachable')).toBeVisible();
  await app.captureScreen('timecode-lost');
});

test('master unit not reachable', async ({app}) => {
  await openTimecodeTab(app, ['masterSilent']);
  await connectMaster(app);
  await app.captureScreen('timecode-connecting');
  await expect(app.getText('Master unit not reachable')).toBeVisible();
  await app.captureScreen('timecode-not-reachable');
});

test('timecode with local network denied', async ({app}) => {
  await openTimecodeTab(app, ['localNetworkDenied']);
  await app.pressButton('Connect');
  await app.captureScreen('timecode-network-denied');
});
