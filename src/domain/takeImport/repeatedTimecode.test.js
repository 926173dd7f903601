import fc from 'fast-check';
import {buildDay, buildTake} from '../../../test/builders';
import {buildRecording, runImport} from '../../../test/importScenario';

const DATE = buildDay().date;
const OTHER_DATE = '2027-01-02';
const STOPPED_TC = '00:00:00:00';
const NO_CHANGE = {updates: [], addedTakes: []};

const buildFile = fields =>
  buildRecording({
    date: DATE,
    clockSeconds: 12 * 3600,
    startTc: STOPPED_TC,
    ...fields,
  });

function getSecondChange(recordings, takes) {
  return runImport(recordings, runImport(recordings, {takes})).change;
}

describe('a recorder with stopped timecode', () => {
  it('keeps a false start apart from the next take with its label', () => {
    const files = [
      {fileName: 'T001.WAV', familyUid: 'A', falseStart: true},
      {fileName: 'T002.WAV', familyUid: 'B'},
      {fileName: 'T003.WAV', familyUid: 'C', take: 2},
    ].map(buildFile);
    expect(runImport(files).takes).toMatchObject([
      {fileName: 'T001.WAV', falseStart: true},
      {fileName: 'T002.WAV', falseStart: false},
      {fileName: 'T003.WAV'},
    ]);
  });

  it('merges mono files that alternate with those of another date', () => {
    const files = [1, 2].flatMap(index =>
      [DATE, OTHER_DATE].map(date =>
        buildFile({
          date,
          fileName: `T001_${index}.WAV`,
          tracks: [{index, name: ''}],
        }),
      ),
    );
    expect(runImport(files).takes).toMatchObject([
      {tracks: [{index: 1}, {index: 2}]},
    ]);
  });

  it('adds no duplicate when another date has the same label and file name', () => {
    const files = [{}, {date: OTHER_DATE, circled: true}].map(buildFile);
    expect(getSecondChange(files, [buildTake({circled: true})])).toMatchObject(
      NO_CHANGE,
    );
  });
});

describe('two recorders that start on the same frame', () => {
  const startTc = '10:00:00:00';
  const FILES = [
    buildFile({startTc, fileName: 'T001.WAV', familyUid: 'A'}),
    buildFile({startTc, fileName: 'T003.WAV', familyUid: 'B'}),
  ];

  it('merges their files into one take', () => {
    expect(runImport(FILES).takes).toHaveLength(1);
  });

  it('prefers the take with their label and either file name', () => {
    const takes = [
      {take: 3, fileName: 'T001.WAV'},
      {take: 1, fileName: 'T003.WAV'},
    ].map(fields =>
      buildTake({startTc, fileNameSource: 'recorder', ...fields}),
    );
    expect(runImport(FILES, {takes}).items[0].logged).toBe(takes[1]);
  });
});

describe('a second import of WAV files that repeat names, labels and starts', () => {
  const startTimecodes = [STOPPED_TC, '10:00:00:00', '10:00:30:00'];
  const sharedFields = {
    take: fc.integer({min: 1, max: 3}),
    fileName: fc.constantFrom('T001.WAV', 'T002.WAV', 'T003.WAV'),
    note: fc.constantFrom('', 'Good', 'plane overhead'),
    circled: fc.boolean(),
  };
  const buildLogs = (...fileNameSources) =>
    fc.uniqueArray(
      fc
        .record({
          ...sharedFields,
          startTc: fc.constantFrom('', ...startTimecodes),
          fileNameSource: fc.constantFrom(...fileNameSources),
        })
        .map(buildTake),
      {
        selector: take =>
          take.fileNameSource === 'recorder' ? take.fileName : take.id,
      },
    );
  const buildCards = (...identifyingFields) =>
    fc.uniqueArray(
      fc
        .record({
          ...sharedFields,
          startTc: fc.constantFrom(...startTimecodes),
          endTc: fc.constantFrom('00:01:00:00', '10:01:00:00'),
          family: fc.constantFrom('', 'A', 'B'),
          date: fc.constantFrom(DATE, OTHER_DATE),
        })
        .map(({family, ...fields}) =>
          buildFile({...fields, familyUid: family && family + fields.startTc}),
        ),
      {selector: file => identifyingFields.map(field => file[field]).join()},
    );
  const assertNoSecondChange = (cards, logs) =>
    fc.assert(
      fc.property(cards, logs, (files, takes) => {
        expect(getSecondChange(files, takes)).toMatchObject(NO_CHANGE);
      }),
    );

  it('changes nothing in a log that had no reported file names', () =>
    assertNoSecondChange(
      buildCards('date', 'fileName', 'startTc', 'take'),
      buildLogs('predicted', 'typed'),
    ));

  it('changes nothing when a reported name and a start identify one file', () =>
    assertNoSecondChange(
      buildCards('date', 'fileName', 'startTc'),
      buildLogs('predicted', 'typed', 'recorder'),
    ));
});
