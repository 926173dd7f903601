import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

// A calendar date is stored as `YYYY-MM-DD`, so it is independent of the time zone.

/** Returns the local calendar date of a Date or a timestamp. */
export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local noon of `calendarDate`; daylight saving can skip midnight. */
export function parseCalendarDate(calendarDate) {
  return parseISO(`${calendarDate}T12:00`);
}

/** `9 Jan`. */
export function formatShortDate(calendarDate) {
  return format(parseCalendarDate(calendarDate), 'd MMM');
}

/** `Saturday 9 January 2027`. */
export function formatLongDate(calendarDate) {
  return format(parseCalendarDate(calendarDate), 'EEEE d MMMM yyyy');
}

/** `Day 12 · 9 Jan`. */
export function formatDayLabel(day) {
  return `Day ${day.dayNumber} · ${formatShortDate(day.date)}`;
}
