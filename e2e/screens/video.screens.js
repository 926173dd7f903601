import {expect, test} from '../support/test';

async function openVideoTab(app, faults) {
  await app.openSeedProject({faults});
  await app.pressTab('Video');
}

test('live video', async ({app}) => {
  await openVideoTab(app);
  await app.captureScreen('video-no-encoder');
  await app.pressButton('Find encoders');
  await expect(app.getText('2 encoders found')).toBeVisible();
  await app.captureScreen('video-found');
  await app.pressButton(/^A camera/);
  await expect(app.getText(/^Live$/)).toBeVisible();
  await app.captureScreen('video-live');
  await app.pressButton('Full screen');
  await app.captureScreen('video-full-screen');
  await app.pressButton('Exit full screen');
  await app.setFault('streamStalled');
  await app.captureScreen('video-stalled');
});

test('encoder not reachable', async ({app}) => {
  await openVideoTab(app, ['nothingAnnounced']);
  await app.pressButton('Find encoders');
  await app.captureScreen('video-discovering');
  await expect(app.getText('No encoders found')).toBeVisible();
  await app.captureScreen('video-nothing-found');
  await app.pressButton('Enter address');
  await app.fillField('Encoder address', 'rtmp://192.0.2.99/live');
  await app.pressButton('Connect');
  await app.captureScreen('video-unsupported-address');
  await app.fillField('Encoder address', '192.0.2.99');
  await app.pressButton('Connect');
  await app.captureScreen('video-connecting');
  await expect(app.getText('Encoder not reachable')).toBeVisible();
  await app.captureScreen('video-not-reachable');
});

test('RTSP on iOS', async ({app}) => {
  await openVideoTab(app, ['rtspUnsupported']);
  await app.pressButton('Find encoders');
  await app.pressButton(/^B camera/);
  await app.captureScreen('video-rtsp-unsupported');
});

test('video with local network denied', async ({app}) => {
  await openVideoTab(app, ['localNetworkDenied']);
  await app.pressButton('Find encoders');
  await app.captureScreen('video-network-denied');
});
