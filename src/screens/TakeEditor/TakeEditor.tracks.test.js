import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  buildCastMember,
  buildTake,
  buildTracks,
  PROJECT_ID,
} from '../../../test/builders';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {openTake, renderTakeLog} from '../../../test/takeLog';

const MARA = buildCastMember({id: 'mara'});
const EARLIER_TRACKS = buildTracks('Boom', 'Car plant');

/** Opens 12/A/2, which follows 11/A/1 and 12/A/1. */
async function openEditor({
  tracks = buildTracks('Boom', 'Lav 1'),
  cast = [MARA],
} = {}) {
  const takes = [
    buildTake({scene: '11', tracks: EARLIER_TRACKS}),
    buildTake({tracks: EARLIER_TRACKS}),
    buildTake({take: 2, tracks}),
  ];
  const app = await renderTakeLog({takes, cast});
  await openTake('12 / A / 2');
  return {
    getTracks: () => app.getTakes()[2].tracks,
    getTemplate: () => app.store.getState().trackTemplates[PROJECT_ID],
    listSecondTrackNames: () => app.getTakes().map(take => take.tracks[1].name),
  };
}

async function selectTrackOption(title) {
  await pressButton('Track options');
  await pressButton(title);
}

it('renames a track of this take only', async () => {
  const {listSecondTrackNames} = await openEditor();
  await fillField('Track 2 name', 'Hat');
  expect(listSecondTrackNames()).toEqual(['Car plant', 'Car plant', 'Hat']);
});

it("offers the project's earlier track names", async () => {
  const {getTracks} = await openEditor();
  fireEvent(screen.getByLabelText('Track 2 name'), 'focus');
  await pressButton('Use Car plant');
  expect(getTracks()[1].name).toBe('Car plant');
});

it('disarms a track', async () => {
  const {getTracks} = await openEditor();
  await pressControl('switch', 'Arm track 2');
  expect(getTracks()[1].armed).toBe(false);
});

it('keeps the other track numbers when a track is removed', async () => {
  const {getTracks} = await openEditor();
  await selectTrackOption('Remove tracks');
  await pressButton('Remove track 1');
  expect(getTracks()).toMatchObject([{index: 2, name: 'Lav 1'}]);
});

it('adds a track at the lowest unused number', async () => {
  const {getTracks} = await openEditor({
    tracks: buildTracks('Boom', {index: 3, name: 'Lav 1'}),
  });
  await selectTrackOption('Add track');
  expect(getTracks().map(track => track.index)).toEqual([1, 2, 3]);
});

it('disables Add track at 16 tracks', async () => {
  await openEditor({tracks: buildTracks(...Array(16).fill('Lav'))});
  await pressButton('Track options');
  expect(
    screen.getByRole('button', {
      name: 'Add track, A take holds up to 16 tracks',
    }),
  ).toBeDisabled();
});

describe('cast sheet', () => {
  it('assigns and arms a track in two presses', async () => {
    const {getTracks} = await openEditor({
      tracks: buildTracks('Boom', {name: 'Lav 1', armed: false}),
    });
    await pressButton('Track 2 cast: nobody');
    await pressControl('radio', /^Mara/);
    expect(getTracks()[1]).toMatchObject({castMemberId: 'mara', armed: true});
  });

  it('clears a track with Nobody', async () => {
    const {getTracks} = await openEditor({
      tracks: buildTracks({castMemberId: 'mara'}),
    });
    await pressButton('Track 1 cast: Mara');
    await pressButton('Nobody');
    expect(getTracks()[0].castMemberId).toBeNull();
  });

  it('shows who is on another track', async () => {
    await openEditor({tracks: buildTracks({castMemberId: 'mara'}, 'Lav 1')});
    await pressButton('Track 2 cast: nobody');
    expect(screen.getByText('On track 1')).toBeOnTheScreen();
  });

  it('searches a long list', async () => {
    const extras = Array.from({length: 8}, (_, index) =>
      buildCastMember({character: `Extra ${index}`, name: ''}),
    );
    await openEditor({cast: [...extras, MARA]});
    await pressButton('Track 2 cast: nobody');
    await fillField('Search the cast', 'okaf');
    const sheet = within(screen.getByLabelText('Who is on track 2?'));
    expect(sheet.getByRole('radio')).toHaveAccessibleName('Mara, Ines Okafor');
  });

  it('assigns a member who is added in the sheet', async () => {
    await openEditor();
    await pressButton('Track 2 cast: nobody');
    await pressButton('Add cast member');
    await fillField('Character', 'Jonas');
    await pressButton('Put on track 2');
    expect(
      screen.getByRole('button', {name: 'Track 2 cast: Jonas'}),
    ).toBeOnTheScreen();
  });

  it('does not offer a removed member', async () => {
    await openEditor({cast: [{...MARA, isRemoved: true}]});
    await pressButton('Track 2 cast: nobody');
    expect(screen.getByText('No cast yet')).toBeOnTheScreen();
  });
});

describe('Use for next takes', () => {
  const tracks = buildTracks('Boom', {name: 'Hat', castMemberId: 'mara'});

  it('writes the template', async () => {
    const {getTemplate} = await openEditor({tracks});
    await pressButton('Use for next takes');
    expect(getTemplate()).toMatchObject(tracks);
  });

  it('omits a removed cast member', async () => {
    const {getTemplate} = await openEditor({
      tracks,
      cast: [{...MARA, isRemoved: true}],
    });
    await pressButton('Use for next takes');
    expect(getTemplate()[1].castMemberId).toBeNull();
  });
});

it('copies the tracks of the previous take', async () => {
  const {getTracks} = await openEditor();
  await selectTrackOption('Copy from previous take');
  expect(getTracks()).toEqual(EARLIER_TRACKS);
});

describe('Apply to all takes of this slate', () => {
  it('leaves other slates unchanged', async () => {
    const {listSecondTrackNames} = await openEditor();
    await selectTrackOption('Apply to all takes of this slate');
    expect(listSecondTrackNames()).toEqual(['Car plant', 'Lav 1', 'Lav 1']);
  });

  it('can be undone', async () => {
    const {listSecondTrackNames} = await openEditor();
    await selectTrackOption('Apply to all takes of this slate');
    await pressButton('Undo');
    expect(listSecondTrackNames()).toEqual(['Car plant', 'Car plant', 'Lav 1']);
  });
});
