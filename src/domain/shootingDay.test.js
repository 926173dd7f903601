import {findShootingDay} from './shootingDay';

const toTimeMs = text => new Date(`2027-01-${text}`).getTime();

/** Each day is `{date, isCurrent, takeTimes}` within January. Returns the date of the shooting day. */
function findShootingDate(now, ...days) {
  const records = days.map(({date, isCurrent}) => ({
    id: date,
    date: `2027-01-${date}`,
    isCurrent,
  }));
  const takesByDayId = Object.fromEntries(
    days.map(({date, takeTimes = []}) => [
      date,
      takeTimes.map(time => ({
        createdAt: new Date(toTimeMs(time)).toISOString(),
      })),
    ]),
  );
  return findShootingDay(records, takesByDayId, toTimeMs(now))?.id;
}

it('returns today while an older day is current', () => {
  expect(
    findShootingDate('09T14:00', {date: '03', isCurrent: true}, {date: '09'}),
  ).toBe('09');
});

it('returns today while tomorrow is current', () => {
  expect(
    findShootingDate('09T14:00', {date: '09'}, {date: '10', isCurrent: true}),
  ).toBe('09');
});

it('returns a future current day when today has none', () => {
  expect(findShootingDate('09T14:00', {date: '11', isCurrent: true})).toBe(
    '11',
  );
});

it('continues a night shoot into the morning', () => {
  const takeTimes = ['08T22:00', '09T02:00', '09T06:30'];

  expect(
    findShootingDate(
      '09T08:00',
      {date: '08', isCurrent: true, takeTimes},
      {date: '09'},
    ),
  ).toBe('08');
});

it('continues a night shoot while an older day is current', () => {
  expect(
    findShootingDate(
      '09T01:00',
      {date: '03', isCurrent: true},
      {date: '08', takeTimes: ['08T23:50']},
      {date: '09'},
    ),
  ).toBe('08');
});

it('accepts the first take of a night shoot after midnight', () => {
  expect(findShootingDate('09T00:30', {date: '08', isCurrent: true})).toBe(
    '08',
  );
});

it('ends a night shoot once today has a take', () => {
  expect(
    findShootingDate(
      '09T03:00',
      {date: '08', isCurrent: true, takeTimes: ['08T23:50']},
      {date: '09', takeTimes: ['09T02:00']},
    ),
  ).toBe('09');
});

it('does not continue yesterday at an early call', () => {
  expect(
    findShootingDate('09T05:00', {
      date: '08',
      isCurrent: true,
      takeTimes: ['08T18:00'],
    }),
  ).toBeUndefined();
});

it('does not continue yesterday after a correction in the morning', () => {
  const takeTimes = ['08T18:00', '09T08:00'];

  expect(
    findShootingDate(
      '09T08:30',
      {date: '08', isCurrent: true, takeTimes},
      {date: '09'},
    ),
  ).toBe('09');
});

it('continues a night shoot after today was added and became current', () => {
  expect(
    findShootingDate(
      '09T00:31',
      {date: '08', takeTimes: ['08T23:50']},
      {date: '09', isCurrent: true},
    ),
  ).toBe('08');
});
