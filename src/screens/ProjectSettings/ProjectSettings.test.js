import {screen} from '@testing-library/react-native';
import {
  buildAbbreviation,
  buildCastMember,
  buildTake,
  buildTracks,
  PROJECT_ID,
} from '../../../test/builders';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {openTake, renderTakeLog} from '../../../test/takeLog';

const TRACKS = buildTracks('Boom', {name: 'Lav 1', castMemberId: 'mara'});

/** Opens one page of Project settings. `getRecords(sliceName)` returns the project's part of a slice. */
async function openPage(title) {
  const app = await renderTakeLog({
    takes: [buildTake({startTc: '10:00:00:24', tracks: TRACKS})],
    cast: [buildCastMember({id: 'mara'})],
    trackTemplate: TRACKS,
    abbreviations: [buildAbbreviation()],
  });
  await pressButton('Project settings');
  await pressButton(new RegExp(`^${title},`));
  return {
    ...app,
    getRecords: sliceName => app.store.getState()[sliceName][PROJECT_ID],
  };
}

async function openLoggedTake() {
  await pressButton('Back');
  await pressButton('Back');
  await openTake('12 / A / 1');
}

describe('Name and format', () => {
  it('keeps the previous name when the field is emptied', async () => {
    const {getRecords} = await openPage('Name and format');
    await fillField('Project name', 'N');
    await fillField('Project name', '');
    expect(getRecords('projects').name).toBe('Night Run');
  });

  it('changes the frame rate at once when every timecode stays valid', async () => {
    const {getRecords} = await openPage('Name and format');
    await pressControl('radio', '30 fps');
    expect(getRecords('projects').frameRate).toBe('30');
  });

  it('says first how many takes a frame rate would invalidate', async () => {
    await openPage('Name and format');
    await pressControl('radio', '24 fps');
    expect(
      screen.getByText(/^The timecode of 1 take doesn’t exist/),
    ).toBeOnTheScreen();
  });

  it('alters no timecode with the frame rate', async () => {
    const {getRecords, getTakes} = await openPage('Name and format');
    await pressControl('radio', '24 fps');
    await pressButton('Change rate');
    expect([getRecords('projects').frameRate, getTakes()[0].startTc]).toEqual([
      '24',
      '10:00:00:24',
    ]);
  });
});

it('saves report details as they are entered', async () => {
  const {getRecords} = await openPage('Report details');
  await fillField('Director', 'Elena Brandt');
  await pressControl('radio', '24-bit');
  expect(getRecords('projects')).toMatchObject({
    director: 'Elena Brandt',
    bitDepth: 24,
  });
});

describe('Tracks', () => {
  it('adds a track to the template', async () => {
    const {getRecords} = await openPage('Tracks');
    await pressButton('Add track');
    await fillField('Track 3 name', 'Plant');
    expect(getRecords('trackTemplates')[2]).toMatchObject({
      projectId: PROJECT_ID,
      index: 3,
      name: 'Plant',
    });
  });

  it("offers to keep the newest take's track change first", async () => {
    await renderTakeLog({
      takes: [buildTake({tracks: buildTracks('Plant'), areTracksEdited: true})],
    });
    await pressButton('Project settings');
    await pressButton(/^Tracks,/);
    await pressButton('Keep tracks');
    expect(screen.getByDisplayValue('Plant')).toBeOnTheScreen();
  });

  it('alters no logged take', async () => {
    const {getTakes} = await openPage('Tracks');
    await fillField('Track 1 name', 'Plant');
    expect(getTakes()[0].tracks).toEqual(TRACKS);
  });
});

describe('Cast', () => {
  it('rejects a member without any name', async () => {
    await openPage('Cast');
    await pressButton('Add cast member');
    await pressButton('Save');
    expect(screen.getByText('Type a character or a name.')).toBeOnTheScreen();
  });

  it('shows a new name on logged takes', async () => {
    await openPage('Cast');
    await pressButton(/^Mara/);
    await fillField('Character', 'Marah');
    await pressButton('Save');
    await openLoggedTake();
    expect(
      screen.getByRole('button', {name: 'Track 2 cast: Marah'}),
    ).toBeOnTheScreen();
  });

  it('takes a removed member off the template', async () => {
    const {getRecords} = await openPage('Cast');
    await pressButton('Remove Mara');
    await pressButton('Remove');
    expect(getRecords('trackTemplates')[1].castMemberId).toBeNull();
  });

  it('keeps a removed member on logged takes', async () => {
    await openPage('Cast');
    await pressButton('Remove Mara');
    await pressButton('Remove');
    await openLoggedTake();
    expect(
      screen.getByRole('button', {name: 'Track 2 cast: Mara'}),
    ).toBeOnTheScreen();
  });
});

describe('Abbreviations', () => {
  async function addAbbreviation(shortcut, expansion) {
    await pressButton('Add abbreviation');
    await fillField('Shortcut', shortcut);
    await fillField('Stands for', expansion);
    await pressButton('Save');
  }

  it('accepts a shortcut that differs only in case', async () => {
    const {getRecords} = await openPage('Abbreviations');
    await addAbbreviation('PB', 'playback');
    expect(getRecords('abbreviations').map(({shortcut}) => shortcut)).toEqual([
      'pb',
      'PB',
    ]);
  });

  it.each([
    ['pb', 'playback', '“pb” already stands for “plane overhead, bad”.'],
    ['p b', 'playback', 'A shortcut is one word, with no spaces.'],
    ['', 'playback', 'Type a shortcut.'],
    ['cr', ' ', 'Type what the shortcut stands for.'],
  ])(
    'rejects shortcut %j with expansion %j',
    async (shortcut, expansion, expected) => {
      await openPage('Abbreviations');
      await addAbbreviation(shortcut, expansion);
      expect(screen.getByRole('alert')).toHaveTextContent(expected);
    },
  );

  it('edits an expansion', async () => {
    const {getRecords} = await openPage('Abbreviations');
    await pressButton(/^pb,/);
    await fillField('Stands for', 'playback');
    await pressButton('Save');
    expect(getRecords('abbreviations')).toMatchObject([
      {shortcut: 'pb', expansion: 'playback'},
    ]);
  });

  it('deletes an abbreviation after confirmation', async () => {
    const {getRecords} = await openPage('Abbreviations');
    await pressButton('Delete pb');
    await pressButton('Delete');
    expect(getRecords('abbreviations')).toEqual([]);
  });
});

describe('Settings', () => {
  it('saves the mixer profile and the paper size', async () => {
    const {store} = await openPage('Settings');
    await fillField('Your name', 'Sam');
    await pressControl('radio', 'Letter');
    expect(store.getState().settings).toMatchObject({
      mixerName: 'Sam',
      paperSize: 'Letter',
    });
  });

  it('holds the wake lock while a project is open', async () => {
    const {services} = await renderTakeLog({});
    expect(services.wakeLock.isAcquired).toBe(true);
  });

  it('releases the wake lock on the Projects list', async () => {
    const {services} = await renderTakeLog({});
    await pressButton('Projects');
    expect(services.wakeLock.isAcquired).toBe(false);
  });

  it('releases the wake lock when the setting is off', async () => {
    const {services} = await openPage('Settings');
    await pressControl('switch', 'Keep the screen awake');
    expect(services.wakeLock.isAcquired).toBe(false);
  });
});
