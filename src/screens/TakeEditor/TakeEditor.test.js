import {fireEvent, screen} from '@testing-library/react-native';
import {buildAbbreviation, buildTake} from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/interactions';
import {getFieldValue, openTake, renderTakeLog} from '../../../test/takeLog';

/** Opens take `takeNumber` of 12/A/1 and 12/A/2. `getTake` returns that take from the store. */
async function openEditor(takeNumber = 2, fields = {}) {
  const takes = [1, 2].map(take =>
    buildTake({
      take,
      fileName: `12AT0${take}`,
      ...(take === takeNumber && fields),
    }),
  );
  const app = await renderTakeLog({
    takes,
    abbreviations: [buildAbbreviation()],
  });
  await openTake(`12 / A / ${takeNumber}`);
  return {...app, getTake: () => app.getTakes()[takeNumber - 1]};
}

it('keeps a typed note after a restart', async () => {
  const {restartApp} = await openEditor();
  await typeText('Note', 'Good');
  await restartApp();
  expect(
    screen.getByRole('button', {name: /^Take 12 \/ A \/ 2.*Good$/}),
  ).toBeOnTheScreen();
});

it.each([
  ['Circled', 'circled'],
  ['False start', 'falseStart'],
  ['Wild track', 'wild'],
])('sets the flag %s', async (label, field) => {
  const {getTake} = await openEditor();
  await pressControl('checkbox', label);
  expect(getTake()[field]).toBe(true);
});

it.each([
  ['Previous take', 2, '1'],
  ['Next take', 1, '2'],
])('steps with %s', async (button, takeNumber, expected) => {
  await openEditor(takeNumber);
  await pressButton(button);
  expect(getFieldValue('Take')).toBe(expected);
});

describe('timecode', () => {
  it('is stored with colons after eight digits', async () => {
    const {getTake} = await openEditor();
    await typeText('Start TC', '10000012');
    expect(getTake().startTc).toBe('10:00:00:12');
  });

  it('keeps the stored value while the text is invalid', async () => {
    const {getTake} = await openEditor(2, {startTc: '09:00:00:00'});
    await fillField('Start TC', '');
    await typeText('Start TC', '10000025');
    expect(getTake().startTc).toBe('09:00:00:00');
  });

  it('does not block other fields while it is invalid', async () => {
    const {getTake} = await openEditor();
    await fillField('Start TC', '99000000');
    await fillField('Note', 'Good');
    expect(getTake().note).toBe('Good');
  });

  it('shows no error for incomplete text during typing', async () => {
    await openEditor();
    await typeText('Start TC', '100');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error for incomplete text after blur', async () => {
    await openEditor();
    await typeText('Start TC', '100');
    fireEvent(screen.getByLabelText('Start TC'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type all eight digits: HH:MM:SS:FF.',
    );
  });

  it('warns of an end before the start', async () => {
    await openEditor(2, {startTc: '10:05:00:00'});
    await fillField('End TC', '10040000');
    expect(screen.getByRole('alert')).toHaveTextContent(/before the start/);
  });

  it('gives the length across midnight', async () => {
    await openEditor(2, {startTc: '23:59:00:00'});
    await fillField('End TC', '00004200');
    expect(screen.getByText('End TC · 1:42')).toBeOnTheScreen();
  });
});

describe('numbering', () => {
  it('renumbers the newest take and its predicted file name when its slate changes', async () => {
    const {getTake} = await openEditor();
    await fillField('Slate', 'B');
    expect(getTake()).toMatchObject({take: 1, fileName: '12BT01'});
  });

  it('keeps a typed take number', async () => {
    const {getTake} = await openEditor();
    await fillField('Take', '7');
    await fillField('Slate', 'B');
    expect(getTake().take).toBe(7);
  });

  it('keeps a typed file name', async () => {
    const {getTake} = await openEditor();
    await fillField('File name', 'PICKUP');
    await fillField('Slate', 'B');
    expect(getTake().fileName).toBe('PICKUP');
  });

  it('does not renumber an older take', async () => {
    const {getTake} = await openEditor(1);
    await fillField('Slate', 'B');
    await fillField('Slate', 'A');
    expect(getTake().take).toBe(1);
  });

  it('rejects take number 0', async () => {
    await openEditor();
    await fillField('Take', '0');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use a number from 1 to 9,999.',
    );
  });

  it('saves a duplicate with a warning', async () => {
    const {getTake} = await openEditor();
    await fillField('Take', '1');
    expect(screen.getByRole('alert')).toHaveTextContent(/also 12 \/ A \/ 1/);
    expect(getTake().take).toBe(1);
  });
});

describe('note', () => {
  it('appends an abbreviation from its chip', async () => {
    const {getTake} = await openEditor(2, {note: 'Good.'});
    await pressButton('Use plane overhead, bad');
    expect(getTake().note).toBe('Good. plane overhead, bad ');
  });

  it('inserts an abbreviation from its chip at the cursor', async () => {
    const {getTake} = await openEditor(2, {note: 'Good. Retake'});
    fireEvent(screen.getByLabelText('Note'), 'focus');
    fireEvent(screen.getByLabelText('Note'), 'selectionChange', {
      nativeEvent: {selection: {start: 5, end: 5}},
    });
    await pressButton('Use plane overhead, bad');
    expect(getTake().note).toBe('Good. plane overhead, bad Retake');
  });
});

it.each([
  ['Note', 2000, '2,000'],
  ['Scene', 100, '100'],
  ['Track 1 name', 100, '100'],
])('states the limit of %s', async (label, characterCount, expected) => {
  await openEditor();
  await fillField(label, 'x'.repeat(characterCount));
  expect(screen.getByRole('alert')).toHaveTextContent(
    `That’s the limit: ${expected} characters.`,
  );
});

describe('deletion', () => {
  it.each([
    ['Cancel', [1, 2]],
    ['Delete', [2]],
  ])('follows the answer %s', async (answer, expected) => {
    const {getTakes} = await openEditor(1);
    await pressButton('Delete take');
    await pressButton(answer);
    expect(getTakes().map(({take}) => take)).toEqual(expected);
  });

  it('is undone at the same index', async () => {
    const {getTakes} = await openEditor(1);
    const expected = getTakes();
    await pressButton('Delete take');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(getTakes()).toEqual(expected);
  });
});
