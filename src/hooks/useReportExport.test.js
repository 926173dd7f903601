import {screen} from '@testing-library/react-native';
import {buildDay, buildState, buildTake} from '../../test/builders';
import {advanceTime, pressButton} from '../../test/interactions';
import {renderApp} from '../../test/renderApp';

const SHEET_DISMISSAL_MS = 1000;
const TIMED_TAKE = buildTake({
  startTc: '10:00:00:00',
  endTc: '10:01:00:00',
  note: 'timed',
});
const UNTIMED_TAKE = buildTake({take: 2, note: 'pending'});
const OTHER_DAY_TAKE = buildTake({dayId: 'day-2', note: 'later'});

async function openShareMenu(
  takes = [TIMED_TAKE, UNTIMED_TAKE, OTHER_DAY_TAKE],
) {
  const days = [
    buildDay(),
    buildDay({id: 'day-2', dayNumber: 2, isCurrent: false}),
  ];
  const {fakes} = await renderApp({state: buildState({days, takes})});
  await pressButton('Generate PDF');
  await pressButton('Share');
  return fakes;
}

async function pressMenuItem(name) {
  await pressButton(name);
  await advanceTime(SHEET_DISMISSAL_MS);
}

it.each([
  [
    /^CSV of this day/,
    'Night Run - Day 1 - 2027-01-09 - Sound Report.csv',
    ['timed', 'pending'],
  ],
  [
    /^CSV of the whole project/,
    'Night Run - Sound Report.csv',
    ['timed', 'pending', 'later'],
  ],
  [/^Avid ALE/, 'Night Run - Day 1 - 2027-01-09 - Sound Report.ale', ['timed']],
])('shares %s as %s', async (name, fileName, notes) => {
  const {shareLibrary} = await openShareMenu();
  await pressMenuItem(name);
  const [{attachment}] = shareLibrary.presentations;
  expect(attachment.fileName).toBe(fileName);
  expect(attachment.bytes.toString().match(/timed|pending|later/g)).toEqual(
    notes,
  );
});

it('tells how many takes the ALE omits', async () => {
  await openShareMenu();
  expect(
    screen.getByText(/Leaves out 1 take without both timecodes/),
  ).toBeOnTheScreen();
});

it('disables an ALE that would be empty', async () => {
  await openShareMenu([UNTIMED_TAKE]);
  expect(screen.getByRole('button', {name: /^Avid ALE/})).toBeDisabled();
});

it('shows an error when the disk is full', async () => {
  const {fileSystem} = await openShareMenu();
  fileSystem.isDiskFull = true;
  await pressMenuItem(/^CSV of this day/);
  expect(screen.getByText(/The file couldn’t be shared/)).toBeOnTheScreen();
});
