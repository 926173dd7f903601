import fc from 'fast-check';
import Papa from 'papaparse';
import {buildDay, buildProject, buildTracks} from '../../../test/builders';
import {runImport} from '../../../test/importScenario';
import {buildShootModel} from '../../../test/reportStates';
import {FRAME_RATES} from '../frameRates';
import {parseSoundReportCsv} from '../recorderFiles/csv';
import {buildReportRows} from '../report/model';
import {buildReportCsv} from './csv';

const buildModel = (takeFields, options) =>
  buildShootModel({
    takeCount: takeFields.length,
    trackCount: 4,
    getTakeFields: (_take, index) => takeFields[index],
    ...options,
  });

const exportRows = (...models) =>
  Papa.parse(buildReportCsv(models), {header: true, skipEmptyLines: true}).data;

/** Returns the report rows after importing the CSV of `models` into an empty copy of the first model's day. */
function reimportRows(...models) {
  const [{project, day}] = models;
  const bytes = Buffer.from(buildReportCsv(models));
  const recordings = parseSoundReportCsv(bytes, null).map(row => row.recording);
  const {takes, cast} = runImport(recordings, {day: buildDay(day)});
  const castById = Object.fromEntries(cast.map(member => [member.id, member]));
  return buildReportRows({project: buildProject(project), takes, castById});
}

it('writes a column for each field, each track and its cast', () => {
  expect(buildReportCsv([buildModel([{circled: true, note: 'Good'}])])).toBe(
    '\ufeffDay,Date,Roll,File Name,Scene,Slate,Take,Start TC,End TC,Length,Frame Rate,Circled,False Start,Wild,Notes,' +
      'Track 1,Track 2,Track 3,Track 4,Track 4 Character,Track 4 Cast\r\n' +
      '12,2027-01-09,SR012,NR12_T0001,9,A,1,08:00:00:00,08:00:20:00,00:00:20,25 fps,Yes,,,Good,' +
      'Mix L,Boom,Plant,Lav 1,Mara,Ines Okafor\r\n',
  );
});

it('lists each day’s takes in timecode order', () => {
  const rows = exportRows(
    buildModel([{startTc: '11:00:00:00'}, {startTc: '07:00:00:00'}]),
    buildModel([{}], {day: {dayNumber: 13}}),
  );
  expect(rows.map(row => `${row.Day}/${row.Take}`)).toEqual([
    '12/2',
    '12/1',
    '13/1',
  ]);
});

it.each(['=1+1', '-10 dB pad', '+6 dB', '@SUM(A1)', '=1+1\nsecond line'])(
  'marks the note %j as text',
  note => {
    expect(exportRows(buildModel([{note}]))[0].Notes).toBe(`'${note}`);
  },
);

it('quotes a note that a semicolon would split', () => {
  expect(buildReportCsv([buildModel([{note: 'a;=1+1'}])])).toContain(
    '"a;=1+1"',
  );
});

describe('importing the export', () => {
  it.each(FRAME_RATES)('round-trips a day at %s', frameRate => {
    const model = buildShootModel({takeCount: 30, project: {frameRate}});
    expect(reimportRows(model)).toEqual(model.rows);
  });

  it('round-trips only this day of a project', () => {
    const model = buildShootModel({takeCount: 3});
    const otherModel = buildShootModel({takeCount: 5, day: {dayNumber: 13}});
    expect(reimportRows(model, otherModel)).toEqual(model.rows);
  });

  it('round-trips any takes', () => {
    const text = fc
      .string({unit: fc.constantFrom(...'\'"=+-@,;\t\n 1Aë雨'), maxLength: 5})
      .map(value => value.trim());
    const track = fc.record({
      name: text,
      armed: fc.boolean(),
      castMemberId: fc.constantFrom(null, 'cast-0'),
    });
    const takeFields = fc.record({
      scene: text,
      slate: text,
      take: fc.integer({min: 1, max: 2}),
      fileName: text,
      note: text,
      startTc: fc.constantFrom('', '22:00:00:00', '23:00:00:00'),
      endTc: fc.constantFrom(null, '00:10:00:00'),
      circled: fc.boolean(),
      wild: fc.boolean(),
      tracks: fc
        .array(track, {maxLength: 3})
        .map(tracks => buildTracks(...tracks)),
    });
    fc.assert(
      fc.property(fc.array(takeFields, {minLength: 1}), fieldSets => {
        const model = buildModel(fieldSets);
        expect(reimportRows(model)).toEqual(model.rows);
      }),
    );
  });

  it('round-trips a night shoot in its order', () => {
    const model = buildModel(
      ['22:00:00:00', '01:00:00:00'].map(startTc => ({startTc})),
    );
    expect(reimportRows(model)).toEqual(model.rows);
  });
});
