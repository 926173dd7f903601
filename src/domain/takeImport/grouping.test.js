import {buildRecording} from '../../../test/importScenario';
import {mergeRecordings} from './grouping';

const BOOM = {index: 1, name: 'Boom'};
const LAV = {index: 3, name: 'Lav'};

const mergeFields = (...fieldSets) =>
  mergeRecordings(fieldSets.map(buildRecording));

it('merges the tracks of mono files', () => {
  expect(
    mergeFields(
      {fileName: 'T1_3.WAV', tracks: [LAV]},
      {fileName: 'T1_1.WAV', tracks: [BOOM]},
    ),
  ).toMatchObject([{fileName: 'T1_1.WAV', tracks: [BOOM, LAV]}]);
});

it('names a take by its polyphonic file', () => {
  expect(
    mergeFields(
      {fileName: 'a.WAV', tracks: [BOOM]},
      {fileName: 'poly.WAV', tracks: [BOOM, LAV]},
    ),
  ).toMatchObject([{fileName: 'poly.WAV'}]);
});

it('prefers a WAV file to its row in a report', () => {
  expect(
    mergeFields(
      {endTc: '10:00:05:00', isEndApproximate: true},
      {endTc: '10:00:05:12'},
    ),
  ).toMatchObject([{endTc: '10:00:05:12'}]);
});

it('merges a report row without a timecode into its file', () => {
  expect(mergeFields({startTc: '', isEndApproximate: true}, {})).toMatchObject([
    {startTc: '10:00:00:00'},
  ]);
});

it('keeps the circle and note of any file', () => {
  expect(
    mergeFields({}, {fileName: 'T001_2.WAV', circled: true, note: 'Good'}),
  ).toMatchObject([{circled: true, note: 'Good'}]);
});

it('joins the consecutive files of one family', () => {
  expect(
    mergeFields(
      {familyUid: 'F', endTc: '11:00:00:00'},
      {
        familyUid: 'F',
        fileName: 'T001A.WAV',
        startTc: '11:00:00:00',
        endTc: '11:20:00:00',
      },
    ),
  ).toMatchObject([{startTc: '10:00:00:00', endTc: '11:20:00:00'}]);
});

it.each([
  ['another start timecode', {}, {startTc: '10:01:00:00'}],
  ['another date', {date: '2027-01-08'}, {date: '2027-01-09'}],
  ['one family but two labels', {familyUid: '0'}, {familyUid: '0', take: 2}],
  ['two rows of an export', {isExportedTake: true}, {isExportedTake: true}],
])('keeps apart recordings with %s', (_description, fields, otherFields) => {
  expect(mergeFields(fields, otherFields)).toHaveLength(2);
});
