import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';
import {toCalendarDate} from './calendarDate';

// Longer than a meal break with a unit move, and shorter than the rest between two days.
const MAX_BREAK_MS = 6 * 60 * 60 * 1000;

/** True when `takes`, of a day dated yesterday, continue from before midnight to `nowMs` without a long break. */
function isNightShootRunning(takes, nowMs) {
  const midnightMs = startOfDay(nowMs).getTime();
  const takeTimesMs = takes.map(take => Date.parse(take.createdAt));
  const timesMs = [
    takeTimesMs.findLast(timeMs => timeMs < midnightMs) ?? midnightMs,
    ...takeTimesMs.filter(timeMs => timeMs >= midnightMs),
    nowMs,
  ];
  return timesMs
    .slice(1)
    .every((timeMs, index) => timeMs - timesMs[index] < MAX_BREAK_MS);
}

function findLastLoggedDay(days, takesByDayId) {
  const getLastTimeMs = day =>
    Date.parse(takesByDayId[day.id].at(-1).createdAt);
  return days
    .filter(day => takesByDayId[day.id].length > 0)
    .sort((a, b) => getLastTimeMs(a) - getLastTimeMs(b))
    .at(-1);
}

/**
 * Returns the day that is being shot at `nowMs`, or undefined. It can differ from the
 * current day, which is the one on screen. `days` is one project, by ascending day number.
 */
export function findShootingDay(days, takesByDayId, nowMs) {
  const today = toCalendarDate(nowMs);
  const yesterday = toCalendarDate(subDays(nowMs, 1));
  const isRunning = day =>
    day.date === today ||
    (day.date === yesterday &&
      isNightShootRunning(takesByDayId[day.id], nowMs));
  const isInUse = day => day.isCurrent || takesByDayId[day.id].length > 0;

  // Adding today's day during a night shoot, for its call sheet, does not end that night.
  const lastLoggedDay = findLastLoggedDay(days.filter(isRunning), takesByDayId);
  if (lastLoggedDay?.date === yesterday) {
    return lastLoggedDay;
  }
  return (
    days.findLast(day => isRunning(day) && isInUse(day)) ??
    days.find(day => day.date === today) ??
    days.find(day => day.isCurrent && day.date > today)
  );
}
