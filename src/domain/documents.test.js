import {buildDay} from '../../test/builders';
import {buildDocument} from '../../test/fileRecordBuilders';
import {describeDocument, groupDocuments} from './documents';

const DAYS = [0, 2, 12].map(dayNumber =>
  buildDay({id: `day-${dayNumber}`, dayNumber}),
);

const sortDocuments = documents => groupDocuments(documents, DAYS)[0].data;

it.each([
  [{dayId: 'day-12', pages: 3}, 'Day 12 · 3 pages'],
  [{dayId: 'day-0', pages: 1}, 'Day 0 · 1 page'],
  [{pages: 112, currentPage: 41}, 'Whole project · page 41 of 112'],
  [{pages: null}, 'Whole project'],
])('describes %j as %s', (fields, expectedText) => {
  expect(describeDocument(buildDocument(fields), DAYS)).toBe(expectedText);
});

it('lists call sheets before scripts', () => {
  const documents = ['script', 'callsheet'].map(kind => buildDocument({kind}));
  expect(groupDocuments(documents, DAYS)).toEqual([
    {title: 'Call sheets', data: [documents[1]]},
    {title: 'Scripts', data: [documents[0]]},
  ]);
});

it('sorts by descending day number, with the whole project last', () => {
  const documents = [null, 'day-2', 'day-0', 'day-12'].map(dayId =>
    buildDocument({dayId}),
  );
  expect(sortDocuments(documents).map(({dayId}) => dayId)).toEqual([
    'day-12',
    'day-2',
    'day-0',
    null,
  ]);
});

it('sorts the numbers in titles by value', () => {
  const documents = ['Episode 10', 'episode 9'].map(title =>
    buildDocument({title}),
  );
  expect(sortDocuments(documents).map(({title}) => title)).toEqual([
    'episode 9',
    'Episode 10',
  ]);
});
