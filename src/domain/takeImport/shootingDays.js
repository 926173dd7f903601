import {sortTakesByTimecode} from '../takeOrder';
import {splitTimecode} from '../timecode';
import {groupByKeys} from './keys';

// Times are hours since the epoch on the recorder's clock, which has no time zone.
const HOURS_PER_DAY = 24;
const MS_PER_HOUR = 3_600_000;
// Longer than a meal break, and shorter than a crew's turnaround.
const MIN_TURNAROUND_HOURS = 6;
// A shooting day ends by noon of the next date, even without a turnaround.
const MAX_SHOOTING_DAY_HOURS = 36;
const NIGHT_END_HOUR = 8;

const getMidnightHours = date => Date.parse(date) / MS_PER_HOUR;

function getClockHours({date, clockSeconds, startTc}) {
  const {hours, minutes} = splitTimecode(startTc) ?? {hours: 12, minutes: 0};
  const hoursSinceMidnight =
    clockSeconds === null ? hours + minutes / 60 : clockSeconds / 3600;
  return getMidnightHours(date) + hoursSinceMidnight;
}

/** A run is `{takes, midnightHours, endHours}`: takes without a turnaround between them. */
function splitIntoRuns(takes) {
  // The sort is stable, so timecode orders the takes of one clock second.
  const entries = sortTakesByTimecode(takes)
    .map(take => ({take, clockHours: getClockHours(take)}))
    .sort((a, b) => a.clockHours - b.clockHours);
  const runs = [];
  for (const {take, clockHours} of entries) {
    const run = runs.at(-1);
    if (
      run &&
      clockHours - run.endHours < MIN_TURNAROUND_HOURS &&
      clockHours - run.midnightHours < MAX_SHOOTING_DAY_HOURS
    ) {
      run.takes.push(take);
      run.endHours = clockHours;
    } else {
      runs.push({
        takes: [take],
        midnightHours: getMidnightHours(take.date),
        endHours: clockHours,
      });
    }
  }
  return runs;
}

/** A run that lies wholly before NIGHT_END_HOUR can be the end of the previous date's night shoot. */
function findRunsOfDay(runs, day) {
  const midnightHours = getMidnightHours(day.date);
  const endsAtNight = run => run.endHours - run.midnightHours < NIGHT_END_HOUR;
  const runsOfDate = runs.filter(run => run.midnightHours === midnightHours);
  const daytimeRuns = runsOfDate.filter(run => !endsAtNight(run));
  const followingNightRuns = runs.filter(
    run =>
      run.midnightHours === midnightHours + HOURS_PER_DAY && endsAtNight(run),
  );
  return (
    [daytimeRuns, followingNightRuns].find(list => list.length > 0) ??
    runsOfDate
  );
}

function arrangeByClock(takes, day) {
  const runs = splitIntoRuns(takes);
  const runsOfDay = findRunsOfDay(runs, day);
  return runs.flatMap(run =>
    run.takes.map(take => ({...take, isOtherDay: !runsOfDay.includes(run)})),
  );
}

function arrangeByStatedDay(takes, day) {
  const takesByDay = groupByKeys(takes, take => [take.dayNumber]);
  return [...takesByDay.values()].flatMap(sortTakesByTimecode).map(take => ({
    ...take,
    isOtherDay:
      (take.date ?? day.date) !== day.date ||
      (take.dayNumber ?? day.dayNumber) !== day.dayNumber,
  }));
}

/** Returns `recordedTakes` in recording order, each with `isOtherDay`: true if it does not belong to `day`. */
export function arrangeRecordedTakes(recordedTakes, day) {
  const hasClock = take => take.date !== null && take.dayNumber === null;
  return [
    ...arrangeByClock(recordedTakes.filter(hasClock), day),
    ...arrangeByStatedDay(
      recordedTakes.filter(take => !hasClock(take)),
      day,
    ),
  ];
}
