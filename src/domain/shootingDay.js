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

  return (
    days.findLast(day => isRunning(day) && isInUse(day)) ??
    days.find(day => day.date === today) ??
    days.find(day => day.isCurrent && day.date > today)
  );
}
