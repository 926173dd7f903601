import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  setAppState,
} from '../../../../../test/interactions';
import {
  openFirstTake,
  renderMemoSection,
} from '../../../../../test/memoScenario';
import {listAllFiles} from '../../../../../test/storedFiles';
import {
  MAX_MEMO_DURATION_MS,
  MAX_MEMOS_PER_TAKE,
  UNDO_TIMEOUT_MS,
} from '../../../../constants/limits';

const getRecordButton = () => screen.getByRole('button', {name: 'Record memo'});

async function recordFor(durationMs) {
  await pressButton('Record memo');
  await advanceTime(durationMs);
}

it('shows the elapsed time and the level', async () => {
  await renderMemoSection();
  await recordFor(14_600);
  expect(screen.getByRole('timer')).toHaveTextContent('0:14');
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({
    now: 70,
  });
});

it('saves a comment as an m4a file', async () => {
  const {fakes, getMemos} = await renderMemoSection();
  await recordFor(3000);
  await pressButton('Stop and save');
  expect(getMemos()).toMatchObject([
    {
      kind: 'comment',
      durationMs: 3000,
      filePath: expect.stringMatching(/\.m4a$/),
    },
  ]);
  expect(listAllFiles(fakes)).toEqual([`/documents/${getMemos()[0].filePath}`]);
});

it('saves the kind that is selected during the recording', async () => {
  const {getMemos} = await renderMemoSection({memoCount: 1});
  await recordFor(1000);
  await pressControl('radio', 'Reference check');
  await pressButton('Stop and save');
  expect(getMemos().map(memo => memo.kind)).toEqual(['comment', 'reference']);
});

it('marks the row of a take that has a memo', async () => {
  await renderMemoSection();
  await recordFor(1000);
  await pressButton('Back');
  expect(
    screen.getByRole('button', {name: /^Take 12 \/ A \/ 1.*memo/}),
  ).toBeOnTheScreen();
});

it('stops and saves at 5 minutes', async () => {
  const {getMemos} = await renderMemoSection();
  await recordFor(MAX_MEMO_DURATION_MS + 500);
  expect(getMemos()).toMatchObject([{durationMs: MAX_MEMO_DURATION_MS}]);
  expect(screen.getByText(/^Stopped at 5 minutes/)).toBeOnTheScreen();
});

it.each([
  ['leaving the editor', 'phone', () => pressButton('Back')],
  ['stepping to the next take', 'phone', () => pressButton('Next take')],
  ['entering the background', 'phone', () => setAppState('background')],
  ['leaving the Report tab', 'tablet', () => pressTab('Documents')],
  ['opening another screen', 'tablet', () => pressButton('Project settings')],
  ['logging a new take', 'tablet', () => pressButton(/^New take/)],
])(
  'saves to the first take on %s on a %s',
  async (_name, viewport, leaveTake) => {
    const {fakes, getMemos} = await renderMemoSection({viewport});
    await recordFor(2000);
    await leaveTake();
    await advanceTime(0);
    expect(fakes.sound.isRecording()).toBe(false);
    expect([getMemos(0), getMemos(1)]).toMatchObject([
      [{durationMs: 2000}],
      [],
    ]);
  },
);

it('saves what was recorded before a phone call', async () => {
  const {fakes, getMemos} = await renderMemoSection();
  await recordFor(6000);
  fakes.sound.interruptRecording();
  await advanceTime(2000);
  expect(getMemos()).toMatchObject([{durationMs: 6000}]);
});

it('continues while iOS reports the app as inactive', async () => {
  const {fakes} = await renderMemoSection();
  await recordFor(1000);
  await setAppState('inactive');
  expect(fakes.sound.isRecording()).toBe(true);
});

it('starts one recording on a double tap', async () => {
  const {fakes} = await renderMemoSection();
  jest.spyOn(fakes.sound, 'startRecorder');
  fireEvent.press(getRecordButton());
  await recordFor(1000);
  expect(fakes.sound.startRecorder).toHaveBeenCalledTimes(1);
  expect(fakes.permissionLibrary.requestedPermissions).toHaveLength(1);
});

it('reports a failed start and leaves no file', async () => {
  const {fakes} = await renderMemoSection();
  fakes.sound.isMicrophoneBusy = true;
  await pressButton('Record memo');
  expect(screen.getByText(/couldn’t be recorded/)).toBeOnTheScreen();
  expect(listAllFiles(fakes)).toEqual([]);
});

it('discards a recording that is stopped before it has audio', async () => {
  const {fakes} = await renderMemoSection();
  await pressButton('Record memo');
  await pressButton('Stop and save');
  expect(screen.getByText(/too short to save/)).toBeOnTheScreen();
  expect(listAllFiles(fakes)).toEqual([]);
});

it('disables recording at MAX_MEMOS_PER_TAKE', async () => {
  await renderMemoSection({memoCount: MAX_MEMOS_PER_TAKE});
  expect(getRecordButton()).toBeDisabled();
});

describe('when the take is deleted during a recording', () => {
  async function deleteTakeWhileRecording() {
    const app = await renderMemoSection();
    await recordFor(2000);
    await pressButton('Delete take');
    await pressButton('Delete');
    return app;
  }

  it('saves the memo on Undo', async () => {
    const {getMemos} = await deleteTakeWhileRecording();
    await pressButton('Undo');
    expect(getMemos()).toMatchObject([{durationMs: 2000}]);
  });

  it('deletes the file when Undo expires', async () => {
    const {fakes} = await deleteTakeWhileRecording();
    await advanceTime(UNDO_TIMEOUT_MS);
    expect(listAllFiles(fakes)).toEqual([]);
  });
});

describe.each(['ios', 'android'])('the permission on %s', platform => {
  async function denyPermission() {
    const app = await renderMemoSection({platform});
    app.fakes.permissionLibrary.promptAnswer = 'denied';
    await pressButton('Record memo');
    return app;
  }

  it('is not requested before the first tap', async () => {
    const {fakes} = await renderMemoSection({platform});
    expect(fakes.permissionLibrary.requestedPermissions).toEqual([]);
    expect(getRecordButton()).toBeEnabled();
  });

  it('disables recording once denied', async () => {
    const {fakes} = await denyPermission();
    expect(fakes.sound.isRecording()).toBe(false);
    expect(getRecordButton()).toBeDisabled();
  });

  it('stays denied after a restart', async () => {
    const {restartApp} = await denyPermission();
    await advanceTime(1000);
    await restartApp();
    await openFirstTake();
    expect(getRecordButton()).toBeDisabled();
  });

  it('enables recording when granted in the system settings', async () => {
    const {fakes} = await denyPermission();
    await setAppState('background');
    fakes.permissionLibrary.statuses.microphone = 'granted';
    await setAppState('active');
    expect(getRecordButton()).toBeEnabled();
  });
});

describe('while the permission prompt is open', () => {
  async function openPrompt() {
    const {fakes} = await renderMemoSection({platform: 'android'});
    const {requestMultiple} = fakes.permissionLibrary;
    fakes.permissionLibrary.requestMultiple = permissions =>
      new Promise(resolve =>
        setTimeout(() => resolve(requestMultiple(permissions)), 1000),
      );
    await pressButton('Record memo');
    return fakes;
  }

  it('ignores the background state that Android reports', async () => {
    const {sound} = await openPrompt();
    await setAppState('background');
    await setAppState('active');
    await advanceTime(1000);
    expect(sound.isRecording()).toBe(true);
  });

  it('cancels the recording when the editor closes', async () => {
    const {sound} = await openPrompt();
    await pressButton('Back');
    await advanceTime(1000);
    expect(sound.isRecording()).toBe(false);
  });
});
