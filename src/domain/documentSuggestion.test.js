import fc from 'fast-check';
import {buildDay} from '../../test/builders';
import {MAX_NAME_LENGTH} from '../constants/limits';
import {getDocumentTitleError} from './documents';
import {suggestDocumentFields} from './documentSuggestion';

const DAYS = [
  buildDay({id: 'day-11', dayNumber: 11, date: '2027-01-08', isCurrent: false}),
  buildDay({id: 'day-12', dayNumber: 12, date: '2027-01-09'}),
];

it.each([
  ['SIDES.PDF', 'SIDES'],
  ['Night_Run__blue.pdf', 'Night Run blue'],
  ['100% final.pdf', '100% final'],
  ['Сценарий.pdf', 'Сценарий'],
  ['Sce\u0300ne 4.pdf', 'Scène 4'],
  ['draft v1.2', 'draft v1.2'],
  ['.pdf', 'Untitled'],
  [null, 'Untitled'],
])('gives %s the title %s', (fileName, expectedTitle) => {
  expect(suggestDocumentFields(fileName, DAYS).title).toBe(expectedTitle);
});

it.each([
  ['Call Sheet.pdf', 'callsheet'],
  ['NR_CALLSHEET_12.pdf', 'callsheet'],
  ['call-sheet.pdf', 'callsheet'],
  ['NR_CS12.pdf', 'callsheet'],
  ['Sides.pdf', 'script'],
  ['Physics.pdf', 'script'],
  ['The Last Call.pdf', 'script'],
])('gives %s the kind %s', (fileName, expectedKind) => {
  expect(suggestDocumentFields(fileName, DAYS).kind).toBe(expectedKind);
});

it.each([
  ['Call sheet.pdf', 'day-12'],
  ['SIDES.PDF', 'day-12'],
  ['Call sheet day 11.pdf', 'day-11'],
  ['Call sheet #11.pdf', 'day-11'],
  ['NR_CS11.pdf', 'day-11'],
  ['NR_SD011_sides.pdf', 'day-11'],
  ['Call sheet 2027-01-08.pdf', 'day-11'],
  ['Call sheet day 13.pdf', null],
  ['Call sheet 20270110.pdf', null],
  ['Shooting script.pdf', null],
  ['Blue revision 2027-01-08.pdf', null],
  ['Monday 11.pdf', null],
])('gives %s the day %s', (fileName, expectedDayId) => {
  expect(suggestDocumentFields(fileName, DAYS).dayId).toBe(expectedDayId);
});

it('gives a call sheet no day in a project without days', () => {
  expect(suggestDocumentFields('Call sheet.pdf', []).dayId).toBeNull();
});

it('does not split a surrogate pair when it truncates a title', () => {
  const prefix = 'a'.repeat(MAX_NAME_LENGTH - 1);
  expect(suggestDocumentFields(`${prefix}𠮷.pdf`, DAYS).title).toBe(prefix);
});

it('suggests a valid title for any file name', () => {
  const fileNames = fc.string({unit: 'binary', maxLength: 255, size: 'max'});
  fc.assert(
    fc.property(fileNames, fileName => {
      const {title} = suggestDocumentFields(fileName, DAYS);
      expect(getDocumentTitleError(title)).toBeNull();
      expect(title.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
    }),
  );
});
