import fc from 'fast-check';
import {getReportFileName, toSafeFileName} from './fileName';

const project = {name: 'Night Run'};
const day = {dayNumber: 12, date: '2027-01-09'};

describe('getReportFileName', () => {
  it('names the project, the day and the date', () => {
    expect(getReportFileName({project, day}, 'pdf')).toBe(
      'Night Run - Day 12 - 2027-01-09 - Sound Report.pdf',
    );
  });

  it('names only the project when there is no day', () => {
    expect(getReportFileName({project}, 'csv')).toBe(
      'Night Run - Sound Report.csv',
    );
  });

  it('returns one visible path segment of at most 255 bytes for any name', () => {
    const nameArbitrary = fc.oneof(
      fc.string({unit: 'binary-ascii'}),
      fc.string({unit: 'binary', maxLength: 100, size: 'max'}),
    );
    fc.assert(
      fc.property(nameArbitrary, name => {
        const fileName = getReportFileName({project: {name}, day}, 'pdf');
        expect(fileName).not.toMatch(/^[. ]|[\\/:*?"<>|%#\p{Cc}]/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
    );
  });
});

describe('toSafeFileName', () => {
  it.each([
    ['Face/Off: 100%', 'Face Off 100'],
    ['../../etc', 'etc'],
    ['Ночь 夜 Café 🎬', 'Ночь 夜 Café 🎬'],
    ['a\u202efdp\ud83c', 'a fdp'],
    ['???', 'Project'],
  ])('converts %j to %j', (name, expected) => {
    expect(toSafeFileName(name)).toBe(expected);
  });
});
