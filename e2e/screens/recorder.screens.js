import {connectBridge, openRecorderTab} from '../support/recorder';
import {expect, test} from '../support/test';

test('recorder, finding a bridge', async ({app}) => {
  await openRecorderTab(app, {faults: ['bridgeOutOfRange']});
  await app.captureScreen('recorder-no-bridge');
  await app.pressButton('Scan');
  await app.captureScreen('recorder-scanning');
  await app.getText('No bridge found').waitFor();
  await app.captureScreen('recorder-nothing-found');

  await app.setFault('bridgeOutOfRange', false);
  await app.pressButton('Scan again');
  await app.captureScreen('recorder-bridges');

  await app.setFault('bridgeOutOfRange');
  await app.pressButton(/^Bag bridge,/);
  await app.captureScreen('recorder-connecting');
  await app.getText(/^Couldn’t connect/).waitFor();
  await app.captureScreen('recorder-connection-failed');
});

test('recorder, Bluetooth banners', async ({app}) => {
  await openRecorderTab(app, {faults: ['bluetoothDenied']});
  await app.pressButton('Scan');
  await app.captureScreen('recorder-bluetooth-denied');
  await app.setFault('bluetoothDenied', false);
  await app.setFault('bluetoothOff');
  await app.pressButton('Scan');
  await app.captureScreen('recorder-bluetooth-off');
  await app.setFault('bluetoothUnsupported');
  await app.captureScreen('recorder-bluetooth-unsupported');
});

test('recorder, transport and link loss', async ({app, page}) => {
  await openRecorderTab(app);
  await connectBridge(app);
  await app.captureScreen('recorder-stopped');
  await app.pressButton('Record');
  await app.captureScreen('recorder-recording');
  await app.pressTab('Report');
  await app.captureScreen('recorder-recording-bar');
  await app.pressButton(/Open the Recorder tab$/);
  await app.pressButton('Stop');
  await app.pressButton('Play');
  await app.captureScreen('recorder-playing');

  await app.setFault('bridgeOutOfRange');
  await app.captureScreen('recorder-reconnecting');
  await app.getText(/^Waiting for/).waitFor();
  await app.captureScreen('recorder-disconnected');

  await page.evaluate(() => {
    const {bridge} = window.preview.fakes;
    bridge.startRecording();
    bridge.stopTransport();
    bridge.startRecording();
  });
  await app.setFault('bridgeOutOfRange', false);
  await app.pressTab('Report');
  await app.getText(/^Missed 1 recording/).waitFor();
  await app.captureScreen('recorder-missed-recording');
});

test('recorder, settings', async ({app}) => {
  await openRecorderTab(app);
  await connectBridge(app);
  await app.pressButton('Recorder settings');
  await app.captureScreen('recorder-settings');
  await app.pressControl('radio', '96 kHz');
  await app.pressButton('Back');
  await app.pressButton('Record');
  await app.pressButton('Recorder settings');
  await app.captureScreen('recorder-settings-locked');
});

for (const seed of ['sample', 'long']) {
  test(`recorder, 16 tracks, ${seed}`, async ({app}) => {
    await openRecorderTab(app, {seed});
    await connectBridge(app, 'Cart bridge');
    await expect(app.getControl('button', 'Stop')).toBeInViewport({ratio: 1});
    await app.pressButton('Record');
    await app.captureScreen(`recorder-16-tracks-${seed}`);
  });
}
