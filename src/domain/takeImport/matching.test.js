import {buildTake} from '../../../test/builders';
import {buildRecording} from '../../../test/importScenario';
import {mergeRecordings} from './grouping';
import {matchTakes} from './matching';

const REPORTED = {fileName: 't001', fileNameSource: 'recorder'};

/** Returns the index of the matching logged take, or -1, for each recording. */
function listMatchIndexes(loggedFieldSets, recordedFieldSets) {
  const takes = loggedFieldSets.map(buildTake);
  const recordedTakes = mergeRecordings(recordedFieldSets.map(buildRecording));
  return matchTakes(takes, recordedTakes).map(take => takes.indexOf(take));
}

it.each([
  ['12A', '12', 'A'],
  ['012-a', '12', 'A'],
  ['12A', '12A', ''],
  ['12/45', '12', '45'],
])(
  'matches scene %s to scene %s, slate "%s"',
  (recordedScene, scene, slate) => {
    expect(
      listMatchIndexes([{scene, slate}], [{scene: recordedScene}]),
    ).toEqual([0]);
  },
);

it('does not match scene 123 to scene 12, slate 3', () => {
  expect(listMatchIndexes([{slate: '3'}], [{scene: '123'}])).toEqual([-1]);
});

it('matches by a reported file name before the label', () => {
  expect(listMatchIndexes([{}, {...REPORTED, take: 7}], [{}])).toEqual([1]);
});

it.each(['predicted', 'typed'])(
  'does not match by a %s file name',
  fileNameSource => {
    expect(
      listMatchIndexes([{fileName: 'T001.WAV', fileNameSource, take: 7}], [{}]),
    ).toEqual([-1]);
  },
);

it('does not match by a file name in an export, which can be a prediction', () => {
  expect(
    listMatchIndexes([{...REPORTED, take: 7}], [{isExportedTake: true}]),
  ).toEqual([-1]);
});

it('does not match a file name that recurs hours later under another label', () => {
  expect(
    listMatchIndexes([{...REPORTED, take: 7, startTc: '07:00:00:00'}], [{}]),
  ).toEqual([-1]);
});

it('matches by label when a take with another reported name starts within the file', () => {
  expect(
    listMatchIndexes(
      [{...REPORTED, startTc: '10:00:05:00'}],
      [{fileName: 'T001_1.WAV', endTc: '10:01:00:00'}],
    ),
  ).toEqual([0]);
});

it('gives a take to this day’s file before another day’s', () => {
  expect(
    listMatchIndexes(
      [REPORTED],
      [{isOtherDay: true}, {startTc: '11:00:00:00'}],
    ),
  ).toEqual([-1, 0]);
});

it('distinguishes duplicate takes without a timecode by their notes', () => {
  const rows = ['second', 'first'].map(note => ({
    note,
    startTc: '',
    isExportedTake: true,
  }));
  expect(listMatchIndexes([{note: 'first'}, {note: 'second'}], rows)).toEqual([
    1, 0,
  ]);
});

it('distinguishes takes with one start timecode by their ends', () => {
  const fieldSets = ['00:00:04:00', '00:02:00:00'].map(endTc => ({
    startTc: '00:00:00:00',
    endTc,
  }));
  const rows = fieldSets.map(fields => ({...fields, isExportedTake: true}));
  expect(listMatchIndexes(fieldSets, rows.reverse())).toEqual([1, 0]);
});

describe('a false start with the label of the next take', () => {
  const FILES = [
    {endTc: '10:00:04:00'},
    {fileName: 'T002.WAV', startTc: '10:00:30:00', endTc: '10:02:00:00'},
  ];

  it('matches the file with the nearest timecode', () => {
    expect(listMatchIndexes([{startTc: '10:00:33:00'}], FILES)).toEqual([
      -1, 0,
    ]);
  });

  it('matches the logged take with the nearest timecode', () => {
    const takes = [{startTc: '10:00:01:00'}, {startTc: '10:00:33:00'}];
    expect(listMatchIndexes(takes, [FILES[1]])).toEqual([1]);
  });

  it('matches the longer file to a take without a timecode', () => {
    expect(listMatchIndexes([{}], FILES)).toEqual([-1, 0]);
  });

  it('matches the shorter file to a logged false start', () => {
    expect(listMatchIndexes([{falseStart: true}, {}], FILES)).toEqual([0, 1]);
  });

  it('does not replace the file of an earlier import', () => {
    expect(
      listMatchIndexes([{...REPORTED, startTc: '10:00:00:00'}], [FILES[1]]),
    ).toEqual([-1]);
  });
});
