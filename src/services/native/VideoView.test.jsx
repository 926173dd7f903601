import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import VideoView, {canPlayRtsp} from './VideoView';

jest.mock('react-native-video', () => 'Video');

const SOURCE = {uri: 'http://192.0.2.21/index.m3u8', type: 'm3u8'};
let isPlaying;

function renderPlayer(platform) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', platform);
  isPlaying = false;
  render(
    <VideoView
      {...SOURCE}
      onPlayingChange={value => {
        isPlaying = value;
      }}
    />,
  );
}

const emitEvent = (eventName, payload) =>
  fireEvent(screen.root, eventName, payload);

function startPlayback(platform) {
  renderPlayer(platform);
  emitEvent('readyForDisplay');
}

function emitProgress(positions) {
  for (const currentTime of positions) {
    emitEvent('progress', {currentTime});
    jest.advanceTimersByTime(500);
  }
}

it.each([
  ['ios', false],
  ['android', true],
])('reports RTSP support on %s as %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect(canPlayRtsp()).toBe(expected);
});

describe.each(['ios', 'android'])('on %s', platform => {
  it('plays the source muted, without taking audio focus', () => {
    renderPlayer(platform);
    expect(screen.root.props).toMatchObject({
      source: SOURCE,
      muted: true,
      disableFocus: true,
    });
  });

  it('is playing from the first frame', () => {
    startPlayback(platform);
    expect(isPlaying).toBe(true);
  });

  it.each(['error', 'end'])('stops playing at the %s event', eventName => {
    startPlayback(platform);
    emitEvent(eventName);
    expect(isPlaying).toBe(false);
  });
});

describe('on iOS only', () => {
  it('keeps playing while the position advances', () => {
    startPlayback('ios');
    emitProgress([1, 1.5, 2, 2.5]);
    expect(isPlaying).toBe(true);
  });

  it('stops playing when the position is constant for 1 s', () => {
    startPlayback('ios');
    emitProgress([1, 1]);
    expect(isPlaying).toBe(false);
  });

  it('ignores a readiness change during a stall', () => {
    startPlayback('ios');
    jest.advanceTimersByTime(1000);
    emitEvent('readyForDisplay');
    expect(isPlaying).toBe(false);
  });

  it('ignores progress without a frame', () => {
    renderPlayer('ios');
    emitProgress([1, 1.5]);
    expect(isPlaying).toBe(false);
  });
});

describe('on Android only', () => {
  it('keeps playing without progress events', () => {
    startPlayback('android');
    emitEvent('buffer', {isBuffering: false});
    emitEvent('load', {naturalSize: {width: 1280, height: 720}});
    jest.advanceTimersByTime(60_000);
    expect(isPlaying).toBe(true);
  });

  it.each([
    ['while it buffers', 'buffer', {isBuffering: true}],
    ['when it is idle', 'idle', undefined],
    ['an audio-only stream', 'load', {naturalSize: {width: 0, height: 0}}],
  ])('is not playing %s', (_title, eventName, payload) => {
    startPlayback('android');
    emitEvent(eventName, payload);
    expect(isPlaying).toBe(false);
  });
});
