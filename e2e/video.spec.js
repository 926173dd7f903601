import {expect, test} from './support/test';

async function playDiscoveredEncoder(app) {
  await app.pressButton('Find encoders');
  await app.pressButton(/^A camera/);
  await expect(app.getText(/^Live$/)).toBeVisible();
}

test.beforeEach(async ({app}) => {
  await app.openSeedProject();
  await app.pressTab('Video');
});

test('the preview decodes its HLS stream past the end of the playlist', async ({
  app,
  page,
}) => {
  const playlistFrameCount = 150;
  await playDiscoveredEncoder(app);

  await page.waitForFunction(
    frameCount =>
      document.querySelector('video').getVideoPlaybackQuality()
        .totalVideoFrames > frameCount,
    playlistFrameCount,
  );

  await expect(app.getText(/^Live$/)).toBeVisible();
});

test('the preview requests no discovered or typed address', async ({
  app,
  page,
  baseURL,
}) => {
  const externalUrls = [];
  await page.route(
    url => url.origin !== baseURL,
    route => {
      externalUrls.push(route.request().url());
      return route.abort();
    },
  );

  await playDiscoveredEncoder(app);
  await app.pressButton('Edit address');
  await app.fillField('Encoder address', 'http://192.0.2.99/index.m3u8');
  await app.pressButton('Connect');
  await expect(app.getText('Encoder not reachable')).toBeVisible();

  expect(externalUrls).toEqual([]);
});
