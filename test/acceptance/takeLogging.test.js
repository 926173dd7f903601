import {screen} from '@testing-library/react-native';
import {buildAbbreviation, buildState, buildTake, DAY_ID} from '../builders';
import {fillField, pressButton, pressControl, typeText} from '../interactions';
import {renderApp} from '../renderApp';

it('acceptance 1: a new project with Day 1 shows an empty take table', async () => {
  await renderApp();

  await pressButton('New project');
  await fillField('Project name', 'Night Run');
  await pressControl('radio', '25 fps');
  await pressButton('Create project');
  await pressButton('Add Day 1');
  await pressButton('Add day');

  expect(screen.getByRole('heading', {name: 'Night Run'})).toBeOnTheScreen();
  expect(screen.getByText('Day 1 · 9 Jan')).toBeOnTheScreen();
  expect(screen.getByText('No takes yet')).toBeOnTheScreen();
});

it('acceptance 2: New take after 12/A/3 creates 12/A/4', async () => {
  await renderApp({
    state: buildState({takes: [buildTake({scene: '12', slate: 'A', take: 3})]}),
  });

  await pressButton(/^New take/);

  expect(
    screen.getByRole('button', {name: 'Take 12 / A / 4'}),
  ).toBeOnTheScreen();
});

it('acceptance 3: typing "pb " in a note expands the abbreviation', async () => {
  const abbreviations = [
    buildAbbreviation({shortcut: 'pb', expansion: 'plane overhead, bad'}),
  ];
  await renderApp({state: buildState({takes: [buildTake()], abbreviations})});

  await pressButton('Take 12 / A / 1');
  await typeText('Note', 'pb ');

  expect(screen.getByLabelText('Note').props.value).toBe(
    'plane overhead, bad ',
  );
});

it('acceptance 4: 10:00:00:25 at 25 fps shows an error and is not saved', async () => {
  const {store} = await renderApp({state: buildState({takes: [buildTake()]})});

  await pressButton('Take 12 / A / 1');
  await typeText('Start TC', '10:00:00:25');

  expect(screen.getByText('Frames go up to 24 at 25 fps.')).toBeOnTheScreen();
  expect(store.getState().takes[DAY_ID][0].startTc).toBe('');
});
