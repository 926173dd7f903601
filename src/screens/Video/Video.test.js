import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {buildState} from '../../../test/builders';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  pressTab,
  setAppState,
} from '../../../test/interactions';
import {connectBridge, operateDevice} from '../../../test/recorderScenario';
import {renderApp} from '../../../test/renderApp';
import {createTestServices} from '../../../test/testServices';

const HLS_ADDRESS = 'http://192.0.2.21:8080/live/index.m3u8';
const RTSP_ADDRESS = 'rtsp://192.0.2.22:554/stream1';

const queryPlayer = () =>
  screen.queryByTestId('video-view', {includeHiddenElements: true});
const setPlaying = isPlaying =>
  fireEvent(queryPlayer(), 'playingChange', isPlaying);

async function openVideoTab(encoderAddress = null, environment = undefined) {
  const state = buildState({settings: {encoderAddress}});
  const app = await renderApp({state, environment});
  await pressTab('Video');
  return app;
}

async function openLiveStream() {
  const app = await openVideoTab(HLS_ADDRESS);
  setPlaying(true);
  return app;
}

async function enterAddress(text) {
  await pressButton('Enter address');
  await advanceTime(1000);
  await fillField('Encoder address', text);
  await pressButton('Connect');
}

describe('discovery', () => {
  it('does not scan before the user asks', async () => {
    const {fakes} = await openVideoTab();
    expect(fakes.bonjour.activeScans.size).toBe(0);
  });

  it.each([
    [/^A camera/, {uri: HLS_ADDRESS, type: 'm3u8'}],
    [/^B camera/, {uri: RTSP_ADDRESS, type: 'rtsp'}],
  ])('plays the discovered encoder %s', async (name, expectedProps) => {
    await openVideoTab();
    await pressButton('Find encoders');
    await advanceTime(1000);
    await pressButton(name);
    expect(queryPlayer().props).toMatchObject(expectedProps);
  });

  it('says when it finds nothing', async () => {
    const {fakes} = await openVideoTab();
    fakes.bonjour.announcements.clear();
    await pressButton('Find encoders');
    await advanceTime(8000);
    expect(screen.getByText('No encoders found')).toBeOnTheScreen();
  });

  it('stops scanning in another tab', async () => {
    const {fakes} = await openLiveStream();
    await pressTab('Report');
    expect(fakes.bonjour.activeScans.size).toBe(0);
  });

  it('finds encoders after the user allows the local network in settings', async () => {
    const {fakes} = await openVideoTab();
    fakes.bonjour.isDenied = true;
    await pressButton('Find encoders');
    await pressButton('Open settings');
    await setAppState('background');
    fakes.bonjour.isDenied = false;
    await setAppState('active');
    await advanceTime(1000);
    expect(screen.getByText('A camera')).toBeOnTheScreen();
  });
});

describe('a typed address', () => {
  it('plays the announced stream of a bare host', async () => {
    await openVideoTab();
    await enterAddress('192.0.2.21');
    expect(queryPlayer()).toHaveProp('uri', HLS_ADDRESS);
  });

  it('is normalized, and remembered across a restart', async () => {
    const {restartApp} = await openVideoTab();
    await enterAddress(' RTSP://192.0.2.22:554/stream1 ');
    await advanceTime(1000);
    await restartApp();
    await pressTab('Video');
    expect(queryPlayer()).toHaveProp('uri', RTSP_ADDRESS);
  });

  it('is rejected with an unsupported scheme', async () => {
    await openVideoTab();
    await enterAddress('rtmp://192.0.2.21/live');
    expect(screen.getByText(/^RTMP can’t be played/)).toBeOnTheScreen();
  });

  it('is removed by Disconnect', async () => {
    const {store} = await openLiveStream();
    await pressButton('Disconnect');
    expect(store.getState().settings.encoderAddress).toBeNull();
  });
});

describe('connection status', () => {
  it.each([
    [7999, 'Connecting…'],
    [8000, 'Encoder not reachable'],
  ])('after %i ms without a frame is "%s"', async (timeMs, expectedText) => {
    await openVideoTab(HLS_ADDRESS);
    await advanceTime(timeMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stays live while frames arrive', async () => {
    await openLiveStream();
    await advanceTime(20_000);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('is live after a successful Retry', async () => {
    await openVideoTab(HLS_ADDRESS);
    await advanceTime(8000);
    await pressButton('Retry');
    setPlaying(true);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  it('is not live during a stall', async () => {
    await openLiveStream();
    setPlaying(false);
    expect(screen.queryByText('Live')).toBeNull();
    expect(screen.getByText('Picture frozen')).toBeOnTheScreen();
  });

  it.each([
    [7999, 'Live'],
    [8000, 'Encoder not reachable'],
  ])('after a stall of %i ms is "%s"', async (timeMs, expectedText) => {
    await openLiveStream();
    const {onPlayingChange} = queryPlayer().props;
    setPlaying(false);
    await advanceTime(timeMs);
    act(() => onPlayingChange(true));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is connecting after a switch to another encoder', async () => {
    await openLiveStream();
    await advanceTime(1000);
    await pressControl('radio', /^B camera/);
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();
  });

  it('says at once that iOS cannot play RTSP', async () => {
    const environment = createTestServices();
    environment.services.canPlayRtsp = () => false;
    await openVideoTab(RTSP_ADDRESS, environment);
    expect(screen.getByText(/can’t play RTSP/)).toBeOnTheScreen();
    expect(queryPlayer()).toBeNull();
  });
});

describe('the player', () => {
  it('does not exist in another tab', async () => {
    await openLiveStream();
    await pressTab('Report');
    expect(queryPlayer()).toBeNull();
  });

  it('does not exist in the background', async () => {
    await openLiveStream();
    await setAppState('background');
    expect(queryPlayer()).toBeNull();
  });

  it('stays live in full screen, without the tabs', async () => {
    await openLiveStream();
    await pressButton('Full screen');
    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('leaves full screen with its button', async () => {
    await openLiveStream();
    await pressButton('Full screen');
    await pressButton('Exit full screen');
    expect(screen.getByRole('tab', {name: 'Video'})).toBeOnTheScreen();
  });

  it('leaves full screen when the recording bar opens the Recorder tab', async () => {
    const app = await openLiveStream();
    await connectBridge(app);
    await operateDevice(app.fakes.bridge.startRecording);
    await pressButton('Full screen');
    await pressButton(/Open the Recorder tab$/);
    await pressTab('Video');
    expect(screen.getByRole('tab', {name: 'Video'})).toBeSelected();
  });

  it('leaves full screen with the Android back button', async () => {
    await openLiveStream();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Full screen');
    platform.restore();
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByRole('tab', {name: 'Video'})).toBeSelected();
  });
});
