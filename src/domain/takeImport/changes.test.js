import fc from 'fast-check';
import {buildCastMember, buildTake, buildTracks} from '../../../test/builders';
import {buildRecording, runImport} from '../../../test/importScenario';
import {
  MAX_CAST_PER_PROJECT,
  MAX_NOTE_LENGTH,
  MAX_TAKES_PER_DAY,
} from '../../constants/limits';
import {getImportLimitError} from './changes';
import {
  copyConflictChoices,
  setDifferenceAccepted,
  setItemsSelected,
} from './choices';

function importIntoTake(loggedFields, recordedFields, options) {
  const takes = [buildTake(loggedFields)];
  return runImport([buildRecording(recordedFields)], {takes, ...options})
    .takes[0];
}

function decideDifference(item, label, isAccepted) {
  const difference = item.differences.find(
    candidate => candidate.label === label,
  );
  return setDifferenceAccepted({}, item, difference, isAccepted);
}

describe('new takes', () => {
  it.each([
    ['12A', {scene: '12', slate: 'A'}],
    ['A101', {scene: 'A101', slate: ''}],
    ['Scene_1_2AG', {scene: 'Scene_1_2AG', slate: ''}],
  ])('labels scene %s as %j', (scene, expected) => {
    expect(runImport([buildRecording({scene})]).takes).toMatchObject([
      expected,
    ]);
  });

  it('spells a set-up as the log does', () => {
    const takes = [buildTake({scene: '12A', slate: ''})];
    expect(
      runImport([buildRecording({take: 2})], {takes}).takes[1],
    ).toMatchObject({scene: '12A', slate: ''});
  });

  it('inserts takes among the logged ones in recording order', () => {
    const buildFields = take => ({take, startTc: `1${take}:00:00:00`});
    const {takes} = runImport([5, 1, 3].map(buildFields).map(buildRecording), {
      takes: [2, 4].map(buildFields).map(buildTake),
    });
    expect(takes.map(({take}) => take)).toEqual([1, 2, 3, 4, 5]);
  });

  it('omits a file of another day by default', () => {
    expect(runImport([buildRecording({date: '2027-01-08'})]).takes).toEqual([]);
  });

  it('adds a file of another day that is selected', () => {
    const getChoices = items => setItemsSelected({}, items, true);
    expect(
      runImport([buildRecording({date: '2027-01-08'})], {getChoices}).takes,
    ).toHaveLength(1);
  });
});

describe('timecode and file name', () => {
  const TYPED = {
    startTc: '10:00:03:00',
    fileName: 'guess',
    fileNameSource: 'typed',
  };

  it('replaces typed values by default', () => {
    expect(importIntoTake(TYPED, {})).toMatchObject({
      startTc: '10:00:00:00',
      fileName: 'T001.WAV',
      fileNameSource: 'recorder',
    });
  });

  it('keeps a typed timecode on request', () => {
    const getChoices = ([item]) => decideDifference(item, 'Timecode', false);
    expect(importIntoTake(TYPED, {}, {getChoices}).startTc).toBe('10:00:03:00');
  });

  it('does not replace an end timecode by an estimate', () => {
    const take = importIntoTake(
      {startTc: '10:00:00:00', endTc: '10:00:05:12'},
      {endTc: '10:00:05:00', isEndApproximate: true},
    );
    expect(take.endTc).toBe('10:00:05:12');
  });

  it('marks a confirmed prediction as reported', () => {
    expect(importIntoTake({fileName: 'T001'}, {}).fileNameSource).toBe(
      'recorder',
    );
  });
});

describe('notes', () => {
  it.each([
    ['', 'Tail slate', 'Tail slate'],
    ['Good', '', 'Good'],
    ['Good ', 'Tail slate', 'Good / Tail slate'],
    ['Good, tail slate.', 'Tail slate', 'Good, tail slate.'],
    ['looks fine', 'ok', 'looks fine / ok'],
  ])('merges "%s" and "%s" into "%s"', (note, recordedNote, expected) => {
    expect(importIntoTake({note}, {note: recordedNote}).note).toBe(expected);
  });

  it('reports a conflict when both notes exceed MAX_NOTE_LENGTH', () => {
    const note = 'x'.repeat(MAX_NOTE_LENGTH);
    expect(
      runImport([buildRecording({note: 'Good'})], {takes: [buildTake({note})]}),
    ).toMatchObject({
      items: [{status: 'conflicting'}],
      takes: [{note}],
    });
  });
});

describe('tracks', () => {
  const RECORDED = {tracks: [{index: 1, name: 'MKH50'}]};

  it.each([
    ['adds a missing track', []],
    ['names an unnamed track', buildTracks('')],
    ['arms a recorded track', buildTracks({name: 'MKH50', armed: false})],
  ])('%s', (_description, tracks) => {
    expect(importIntoTake({tracks}, RECORDED).tracks).toEqual(
      buildTracks('MKH50'),
    );
  });

  it('sees no conflict in spacing or letter case', () => {
    const takes = [buildTake({tracks: buildTracks('mkh 50')})];
    expect(runImport([buildRecording(RECORDED)], {takes}).items[0].status).toBe(
      'filled',
    );
  });

  it('keeps the cast member when the recorder’s name is chosen', () => {
    const tracks = buildTracks({name: 'Boom', castMemberId: 'mara'});
    const getChoices = ([item]) => decideDifference(item, 'Track 1', true);
    expect(importIntoTake({tracks}, RECORDED, {getChoices}).tracks).toEqual(
      buildTracks({name: 'MKH50', castMemberId: 'mara'}),
    );
  });

  it('copies a choice only to takes with the same two names', () => {
    const loggedTakes = ['Boom', 'Boom', 'Plant'].map((name, index) =>
      buildTake({take: index + 1, tracks: buildTracks(name)}),
    );
    const {takes} = runImport(
      loggedTakes.map(({take}) => buildRecording({...RECORDED, take})),
      {
        takes: loggedTakes,
        getChoices: items =>
          copyConflictChoices(
            decideDifference(items[0], 'Track 1', true),
            items,
            items[0],
          ),
      },
    );
    expect(takes.map(take => take.tracks[0].name)).toEqual([
      'MKH50',
      'MKH50',
      'Plant',
    ]);
  });
});

describe('limits', () => {
  const tracks = [{index: 1, name: '', cast: {character: 'Jonas', name: ''}}];
  const {change} = runImport([buildRecording({tracks})]);

  it.each([
    [MAX_TAKES_PER_DAY - 1, MAX_CAST_PER_PROJECT - 1, null],
    [MAX_TAKES_PER_DAY, 0, 'A day holds up to 2,000 takes. Untick 1 new take.'],
    [0, MAX_CAST_PER_PROJECT, expect.stringContaining('500 cast members')],
  ])(
    'checks an addition to %d takes and %d cast members',
    (takeCount, castCount, expected) => {
      const takes = Array(takeCount).fill(buildTake());
      const cast = Array(castCount).fill(buildCastMember());
      expect(getImportLimitError(change, {takes, cast})).toEqual(expected);
    },
  );
});

describe('any import with the default choices', () => {
  const cast = [buildCastMember({id: 'mara'})];
  const fileNames = [1, 2, 3, 4, 5].map(number => `T00${number}.WAV`);
  const sharedFields = {
    take: fc.integer({min: 1, max: 3}),
    startTc: fc.constantFrom('', '10:00:00:00', '10:00:30:00', '23:59:00:00'),
    fileName: fc.constantFrom('', ...fileNames),
    note: fc.constantFrom('', 'Good', 'plane overhead'),
    circled: fc.boolean(),
  };
  const trackName = fc.constantFrom('', 'Boom', 'Lav');
  const buildTrackLists = fields =>
    fc
      .array(fc.record(fields), {maxLength: 3})
      .map(tracks =>
        tracks.map((track, position) => ({...track, index: position + 1})),
      );
  const loggedTakes = fc.array(
    fc
      .record({
        ...sharedFields,
        fileNameSource: fc.constantFrom('predicted', 'typed', 'recorder'),
        tracks: buildTrackLists({
          name: trackName,
          armed: fc.boolean(),
          castMemberId: fc.constantFrom(null, 'mara'),
        }),
      })
      .map(buildTake),
  );
  // The files of one card have distinct names.
  const recordingLists = fc.uniqueArray(
    fc
      .record({
        ...sharedFields,
        fileName: fc.constantFrom(...fileNames),
        tracks: buildTrackLists({name: trackName}),
      })
      .map(buildRecording),
    {selector: recording => recording.fileName},
  );
  const assertProperty = predicate =>
    fc.assert(fc.property(loggedTakes, recordingLists, predicate));

  it('keeps every note, circle, track name and cast member', () =>
    assertProperty((takes, recordings) => {
      const result = runImport(recordings, {takes, cast});
      for (const {id, note, circled, tracks} of takes) {
        const take = result.takes.find(candidate => candidate.id === id);
        expect(take.note).toContain(note);
        expect(take.circled || !circled).toBe(true);
        expect(take.tracks.slice(0, tracks.length)).toMatchObject(
          tracks.map(({name, castMemberId}) => ({
            name: name || expect.any(String),
            castMemberId,
          })),
        );
      }
    }));

  it('changes nothing the second time', () =>
    assertProperty((takes, recordings) => {
      const firstResult = runImport(recordings, {takes, cast});
      expect(runImport(recordings, firstResult).change).toMatchObject({
        updates: [],
        addedTakes: [],
      });
    }));
});
