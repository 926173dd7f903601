import {screen} from '@testing-library/react-native';
import {
  buildDay,
  buildTake,
  buildTakes,
  buildTracks,
} from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  setAppState,
} from '../../../test/interactions';
import {openTake, renderTakeLog} from '../../../test/takeLog';
import {MAX_TAKES_PER_DAY} from '../../constants/limits';

describe('New take', () => {
  it('shows the label that it will create', async () => {
    await renderTakeLog({takes: [buildTake({slate: 'B'})]});
    expect(
      screen.getByRole('button', {name: 'New take, 12 / B / 2'}),
    ).toBeOnTheScreen();
  });

  it('leaves the editor closed', async () => {
    await renderTakeLog({takes: [buildTake()]});
    await pressButton(/^New take/);
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('opens the editor at Scene for the first take of a day', async () => {
    await renderTakeLog({takes: []});
    await pressButton('New take');
    expect(screen.getByLabelText('Scene')).toHaveProp('autoFocus', true);
  });

  it('continues the file name', async () => {
    const {getTakes} = await renderTakeLog({
      takes: [buildTake({fileName: 'NR12_T009'})],
    });
    await pressButton(/^New take/);
    expect(getTakes()[1].fileName).toBe('NR12_T010');
  });

  it("starts with the template's tracks and their armed state", async () => {
    const trackTemplate = buildTracks('Boom', {name: 'Plant', armed: false});
    const {getTakes} = await renderTakeLog({
      takes: [buildTake()],
      trackTemplate,
    });
    await pressButton(/^New take/);
    expect(getTakes()[1].tracks).toEqual(trackTemplate);
  });

  it('is refused on a full day', async () => {
    await renderTakeLog({takes: buildTakes(MAX_TAKES_PER_DAY)});
    await pressButton(/^New take/);
    expect(
      screen.getByText(/^A day holds up to 2,000 takes/),
    ).toBeOnTheScreen();
  });
});

it('Next slate logs take 1 of the next letter', async () => {
  const {getTakes} = await renderTakeLog({
    takes: [buildTake({slate: 'H', take: 3, fileName: '12HT03.WAV'})],
  });
  await pressButton('Next slate');
  expect(getTakes()[1]).toMatchObject({
    scene: '12',
    slate: 'J',
    take: 1,
    fileName: '12JT01.WAV',
  });
});

describe('Next scene', () => {
  it.each([
    ['C', 'A'],
    ['147', '148'],
  ])(
    'offers the next number, and follows slate %s with %s',
    async (slate, expectedSlate) => {
      const {getTakes} = await renderTakeLog({takes: [buildTake({slate})]});
      await pressButton('Next scene');
      await pressButton('Start scene');
      expect(getTakes()[1]).toMatchObject({
        scene: '13',
        slate: expectedSlate,
        take: 1,
      });
    },
  );

  it('continues the count of an earlier scene of the day', async () => {
    const {getTakes} = await renderTakeLog({
      takes: [buildTake({scene: '9', take: 3}), buildTake()],
    });
    await pressButton('Next scene');
    await pressControl('radio', '9');
    await pressButton('Start scene');
    expect(getTakes()[2]).toMatchObject({scene: '9', slate: 'A', take: 4});
  });
});

describe('after a track edit on the newest take', () => {
  let getTakes;

  beforeEach(async () => {
    ({getTakes} = await renderTakeLog({takes: [buildTake()]}));
    await openTake('12 / A / 1');
    await fillField('Track 2 name', 'Plant');
    await pressButton('Back');
    await pressButton(/^New take/);
  });

  it('lists the difference from the template', () => {
    expect(screen.getByText('Template: Lav 1')).toBeOnTheScreen();
  });

  it.each([
    ['Keep tracks', 'Plant'],
    ['Back to template', 'Lav 1'],
  ])(
    'applies "%s" to the following takes without asking again',
    async (answer, expectedName) => {
      await pressButton(answer);
      await pressButton(/^New take/);
      expect(getTakes().map(take => take.tracks[1].name)).toEqual([
        'Plant',
        expectedName,
        expectedName,
      ]);
    },
  );
});

it('applies a template edit made after Use for next takes without asking', async () => {
  const {getTakes} = await renderTakeLog({
    takes: [buildTake({areTracksEdited: true})],
  });
  await pressButton('Project settings');
  await pressButton(/^Tracks,/);
  await fillField('Track 2 name', 'Plant');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^New take/);
  expect(getTakes()[1].tracks[1].name).toBe('Plant');
});

it("asks about a track change on the previous day's last take", async () => {
  await renderTakeLog({
    days: [
      buildDay({id: 'earlier-day', isCurrent: false}),
      buildDay({dayNumber: 2}),
    ],
    takes: [
      buildTake({
        dayId: 'earlier-day',
        tracks: buildTracks('Plant'),
        areTracksEdited: true,
      }),
    ],
  });
  await pressButton('New take');
  expect(screen.getByText('Keep these tracks?')).toBeOnTheScreen();
});

describe('Add today', () => {
  it("is not offered on the day's own date", async () => {
    await renderTakeLog({});
    expect(screen.queryByText('Add today')).toBeNull();
  });

  it('is offered on return to the app the next afternoon', async () => {
    await renderTakeLog({});
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 10, 14));
    await setAppState('active');
    expect(screen.getByText('Add today')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('circles a take with one press on its number', async () => {
    const {getTakes} = await renderTakeLog({takes: [buildTake()]});
    await pressControl('checkbox', 'Circle take 12 / A / 1');
    expect(getTakes()[0].circled).toBe(true);
  });

  it.each([
    ['False start', {falseStart: true}],
    ['Wild', {wild: true}],
    ['Check TC', {startTc: '10:00:00:29'}],
  ])('shows the badge %s', async (badge, fields) => {
    await renderTakeLog({takes: [buildTake(fields)]});
    expect(
      screen.getByRole('button', {
        name: new RegExp(`^Take 12 / A / 1, ${badge}`),
      }),
    ).toBeOnTheScreen();
  });

  it('marks both duplicates', async () => {
    await renderTakeLog({takes: [buildTake(), buildTake()]});
    expect(screen.getAllByRole('button', {name: /Duplicate/})).toHaveLength(2);
  });
});

describe('search', () => {
  const listRowLabels = () =>
    screen
      .queryAllByRole('button', {name: /^Take /})
      .map(row => row.props.accessibilityLabel);

  beforeEach(async () => {
    await renderTakeLog({
      days: [
        buildDay({id: 'earlier-day', isCurrent: false}),
        buildDay({dayNumber: 2}),
      ],
      takes: [
        buildTake({dayId: 'earlier-day', scene: '3', note: 'plane'}),
        buildTake({note: 'plane'}),
        buildTake({take: 2, circled: true}),
      ],
    });
    await pressButton('Search takes');
  });

  it('covers the current day by default', async () => {
    await fillField('Search', 'plane');
    expect(listRowLabels()).toEqual(['Take 12 / A / 1, plane']);
  });

  it('covers the whole project and names each day', async () => {
    await fillField('Search', 'plane');
    await pressControl('checkbox', 'All days');
    expect(listRowLabels().sort()).toEqual([
      'Take 12 / A / 1, Day 2, plane',
      'Take 3 / A / 1, Day 1, plane',
    ]);
  });

  it('filters circled takes', async () => {
    await pressControl('checkbox', 'Circled');
    expect(listRowLabels()).toEqual(['Take 12 / A / 2']);
  });

  it('says when nothing matches', async () => {
    await fillField('Search', 'helicopter');
    expect(screen.getByText('No takes match')).toBeOnTheScreen();
  });
});
