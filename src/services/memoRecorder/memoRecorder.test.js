import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {buildFakeAudio, createFakeSound} from '../../../test/fakes/sound';
import {MAX_MEMO_DURATION_MS} from '../../constants/limits';
import {createMemoRecorder} from '.';

const NEW_PATH = '/documents/new.m4a';
const EXISTING_PATH = '/documents/existing.m4a';

function createScenario(platform) {
  const fileSystem = createFakeFileSystem({platform});
  fileSystem.files.set(EXISTING_PATH, buildFakeAudio(2000));
  const sound = createFakeSound({fileSystem, platform});
  return {sound, ...createMemoRecorder(sound)};
}

function startSession(runSession, path) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  return {
    result: runSession({path, signal: controller.signal, onProgress}),
    onProgress,
    stop: () => controller.abort(),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each(['ios', 'android'])('on %s', platform => {
  it('records to a plain path with default settings and metering', async () => {
    const {sound, recordFile} = createScenario(platform);
    jest.spyOn(sound, 'startRecorder');
    startSession(recordFile, NEW_PATH);
    await jest.advanceTimersByTimeAsync(0);
    expect(sound.startRecorder).toHaveBeenCalledWith(NEW_PATH, undefined, true);
  });

  it('reports the position and level of a recording', async () => {
    const {onProgress} = startSession(
      createScenario(platform).recordFile,
      NEW_PATH,
    );
    await jest.advanceTimersByTimeAsync(300);
    expect(onProgress).toHaveBeenLastCalledWith({
      positionMs: 300,
      levelDb: -18,
    });
  });

  it('resolves the duration of a stopped recording', async () => {
    const session = startSession(createScenario(platform).recordFile, NEW_PATH);
    await jest.advanceTimersByTimeAsync(4200);
    session.stop();
    expect(await session.result).toEqual({
      durationMs: 4200,
      endReason: 'stopped',
    });
  });

  it('stops at MAX_MEMO_DURATION_MS', async () => {
    const session = startSession(createScenario(platform).recordFile, NEW_PATH);
    await jest.advanceTimersByTimeAsync(MAX_MEMO_DURATION_MS);
    expect(await session.result).toEqual({
      durationMs: MAX_MEMO_DURATION_MS,
      endReason: 'limit',
    });
  });

  it('releases the microphone when stopped during the start', async () => {
    const {sound, recordFile} = createScenario(platform);
    const {startRecorder} = sound;
    sound.startRecorder = (...args) => {
      session.stop();
      return startRecorder(...args);
    };
    const session = startSession(recordFile, NEW_PATH);
    expect(await session.result).toMatchObject({durationMs: 0});
    expect(sound.isRecording()).toBe(false);
  });

  it('records again after a failed start', async () => {
    const {sound, recordFile} = createScenario(platform);
    sound.isMicrophoneBusy = true;
    await expect(startSession(recordFile, NEW_PATH).result).rejects.toThrow(
      'Failed to start',
    );
    sound.isMicrophoneBusy = false;
    startSession(recordFile, NEW_PATH);
    await jest.advanceTimersByTimeAsync(0);
    expect(sound.isRecording()).toBe(true);
  });

  it('releases the player at the end of the file', async () => {
    const {sound, playFile} = createScenario(platform);
    const {onProgress} = startSession(playFile, EXISTING_PATH);
    await jest.advanceTimersByTimeAsync(2000);
    expect(onProgress).toHaveBeenLastCalledWith({positionMs: 2000});
    expect(sound.getPlayingPath()).toBeNull();
  });

  it('never plays a session that is stopped before it starts', async () => {
    const {sound, playFile} = createScenario(platform);
    const session = startSession(playFile, EXISTING_PATH);
    session.stop();
    await session.result;
    expect(sound.playedPaths).toEqual([]);
  });

  it('starts a recording only after the playback has ended', async () => {
    const {sound, playFile, recordFile} = createScenario(platform);
    const playback = startSession(playFile, EXISTING_PATH);
    startSession(recordFile, NEW_PATH);
    await jest.advanceTimersByTimeAsync(500);
    expect(sound.isRecording()).toBe(false);
    playback.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(sound.isRecording()).toBe(true);
  });
});

it('ends a recording whose progress events cease on iOS', async () => {
  const {sound, recordFile} = createScenario('ios');
  const session = startSession(recordFile, NEW_PATH);
  await jest.advanceTimersByTimeAsync(3000);
  sound.interruptRecording();
  await jest.advanceTimersByTimeAsync(2000);
  expect(await session.result).toEqual({
    durationMs: 3000,
    endReason: 'interrupted',
  });
});

it('resolves an empty recording when Android rejects an immediate stop', async () => {
  const session = startSession(createScenario('android').recordFile, NEW_PATH);
  await jest.advanceTimersByTimeAsync(100);
  session.stop();
  expect(await session.result).toMatchObject({durationMs: 0});
});

it('rejects when a long recording cannot be finalized', async () => {
  const {sound, recordFile} = createScenario('android');
  jest.spyOn(sound, 'stopRecorder').mockRejectedValueOnce(new Error('ENOSPC'));
  const session = startSession(recordFile, NEW_PATH);
  await jest.advanceTimersByTimeAsync(5000);
  session.stop();
  await expect(session.result).rejects.toThrow('ENOSPC');
});
