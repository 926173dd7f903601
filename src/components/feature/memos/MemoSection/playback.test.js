import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressTab,
  setAppState,
} from '../../../../../test/interactions';
import {
  openFirstTake,
  renderMemoSection,
} from '../../../../../test/memoScenario';
import {listAllFiles} from '../../../../../test/storedFiles';
import {UNDO_TIMEOUT_MS} from '../../../../constants/limits';

it('plays nothing until the user taps Play', async () => {
  const {fakes} = await renderMemoSection({memoCount: 1});
  await pressButton('Record memo');
  await advanceTime(1000);
  await pressButton('Stop and save');
  await advanceTime(1000);
  expect(fakes.sound.playedPaths).toEqual([]);
});

it('shows the progress of the playing memo', async () => {
  await renderMemoSection({memoCount: 1});
  await pressButton('Play memo 1');
  await advanceTime(2100);
  expect(screen.getByText('0:02 / 0:04')).toBeOnTheScreen();
  expect(screen.getByLabelText('Progress of memo 1')).toHaveAccessibilityValue({
    now: 50,
  });
});

it('offers Play again at the end of the memo', async () => {
  await renderMemoSection({memoCount: 1});
  await pressButton('Play memo 1');
  await advanceTime(4200);
  expect(screen.getByRole('button', {name: 'Play memo 1'})).toBeOnTheScreen();
});

it('plays one memo at a time', async () => {
  const {fakes, getMemos} = await renderMemoSection({memoCount: 2});
  await pressButton('Play memo 1');
  await pressButton('Play memo 2');
  expect(fakes.sound.getPlayingPath()).toContain(getMemos()[1].filePath);
  expect(screen.getByRole('button', {name: /^Stop memo/})).toHaveAccessibleName(
    'Stop memo 2',
  );
});

it.each([
  ['Stop', 'phone', () => pressButton('Stop memo 1')],
  ['starting a recording', 'phone', () => pressButton('Record memo')],
  ['opening its menu', 'phone', () => pressButton('Options for memo 1')],
  ['leaving the editor', 'phone', () => pressButton('Back')],
  ['stepping to the next take', 'phone', () => pressButton('Next take')],
  ['entering the background', 'phone', () => setAppState('background')],
  ['leaving the Report tab', 'tablet', () => pressTab('Documents')],
])('stops playback on %s on a %s', async (_name, viewport, interact) => {
  const {fakes} = await renderMemoSection({memoCount: 1, viewport});
  await pressButton('Play memo 1');
  expect(fakes.sound.getPlayingPath()).not.toBeNull();
  await interact();
  expect(fakes.sound.getPlayingPath()).toBeNull();
});

it('disables Play during a recording', async () => {
  await renderMemoSection({memoCount: 1});
  await pressButton('Record memo');
  expect(screen.getByRole('button', {name: 'Play memo 1'})).toBeDisabled();
});

it('says when the file of a memo is missing', async () => {
  const {fakes} = await renderMemoSection({memoCount: 1});
  fakes.fileSystem.files.clear();
  await pressButton('Play memo 1');
  expect(screen.getByText(/no longer on this device/)).toBeOnTheScreen();
});

it('changes the kind of a memo', async () => {
  const {getMemos} = await renderMemoSection({memoCount: 1});
  await pressButton('Options for memo 1');
  await pressButton('Mark as reference check');
  expect(getMemos()[0].kind).toBe('reference');
});

it('deletes one memo and its file after confirmation', async () => {
  const {fakes, getMemos} = await renderMemoSection({memoCount: 2});
  const remainingMemo = getMemos()[1];
  await pressButton('Options for memo 1');
  await pressButton('Delete memo');
  await pressButton('Delete');
  await advanceTime(1000);
  expect(getMemos()).toEqual([remainingMemo]);
  expect(listAllFiles(fakes)).toEqual([`/documents/${remainingMemo.filePath}`]);
});

it('plays the memo of a take that Undo restored', async () => {
  const {fakes, getMemos} = await renderMemoSection({memoCount: 1});
  await pressButton('Delete take');
  await pressButton('Delete');
  await advanceTime(UNDO_TIMEOUT_MS / 2);
  await pressButton('Undo');
  await advanceTime(UNDO_TIMEOUT_MS);
  await openFirstTake();
  await pressButton('Play memo 1');
  expect(fakes.sound.getPlayingPath()).toContain(getMemos()[0].filePath);
});
