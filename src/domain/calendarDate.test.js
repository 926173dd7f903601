import fc from 'fast-check';
import {
  formatLongDate,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';

// jest.config.js sets a time zone west of UTC, where a date parsed as UTC shifts by a day.

it('formats a calendar date without a time zone shift', () => {
  expect(formatLongDate('2027-01-09')).toBe('Saturday 9 January 2027');
});

it('takes the local date of a late evening', () => {
  expect(toCalendarDate(new Date(2027, 0, 9, 23, 59))).toBe('2027-01-09');
});

it('round-trips every date', () => {
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('1990-01-01'),
        max: new Date('2100-01-01'),
        noInvalidDate: true,
      }),
      date => {
        const calendarDate = date.toISOString().slice(0, 10);
        expect(toCalendarDate(parseCalendarDate(calendarDate))).toBe(
          calendarDate,
        );
      },
    ),
  );
});
