import {screen} from '@testing-library/react-native';
import {buildDay, buildState, buildTake} from '../../../test/builders';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

const expectCurrentDay = label =>
  expect(
    screen.getByRole('button', {name: `Shooting day: ${label}`}),
  ).toBeOnTheScreen();

async function openDayMenuItem(title) {
  await pressButton('Edit days');
  await pressButton('Options for Day 12');
  await pressButton(title);
}

beforeEach(async () => {
  const days = [
    buildDay({
      id: 'day-11',
      dayNumber: 11,
      date: '2027-01-07',
      isCurrent: false,
    }),
    buildDay({dayNumber: 12, date: '2027-01-08'}),
  ];
  await renderApp({
    state: buildState({days, takes: [buildTake(), buildTake({take: 2})]}),
    now: new Date(2027, 0, 9, 23, 50),
  });
  await pressButton(/^Shooting day:/);
});

it('switches the current day', async () => {
  await pressControl('radio', /^Day 11/);
  expectCurrentDay('Day 11 · 7 Jan');
});

it('shows the take count of each day', () => {
  expect(screen.getByText('Friday 8 January 2027 · 2 takes')).toBeOnTheScreen();
});

it("offers the next number and today's local date", async () => {
  await pressButton('Add day');
  await pressButton('Add day');
  expectCurrentDay('Day 13 · 9 Jan');
});

it('rejects a day number that is in use', async () => {
  await pressButton('Add day');
  await fillField('Day number', '11');
  await pressButton('Add day');
  expect(screen.getByText('There is already a Day 11.')).toBeOnTheScreen();
});

it('edits the date of a day', async () => {
  await openDayMenuItem('Edit day');
  await pressButton(/^Date,/);
  await fillField('Calendar', '2027-02-01');
  await pressButton('Save');
  expect(screen.getByText(/^Monday 1 February 2027/)).toBeOnTheScreen();
});

it('names the takes that a deletion removes', async () => {
  await openDayMenuItem('Delete day');
  expect(screen.getByText('Delete Day 12 and its 2 takes?')).toBeOnTheScreen();
});

it('makes the latest remaining day current after a deletion', async () => {
  await openDayMenuItem('Delete day');
  await pressButton('Delete');
  await pressButton('Back');
  expectCurrentDay('Day 11 · 7 Jan');
});
