import {buildDay} from '../../../test/builders';
import {buildRecording} from '../../../test/importScenario';
import {parseClockSeconds} from '../recorderFiles/fieldValues';
import {arrangeRecordedTakes} from './shootingDays';

const DAY = buildDay({date: '2027-01-09', dayNumber: 12});

/** `time` is `DD HH:MM` in January 2027. */
function buildTakeAt(time, fields) {
  const [dayOfMonth, clock] = time.split(' ');
  return buildRecording({
    fileName: time,
    date: `2027-01-${dayOfMonth}`,
    clockSeconds: parseClockSeconds(`${clock}:00`),
    startTc: `${clock}:00:00`,
    ...fields,
  });
}

const listFileNames = takes => takes.map(take => take.fileName);

it.each([
  ['a day shoot', ['09 08:00', '09 19:00'], ['08 19:00', '10 07:00']],
  ['a night shoot', ['09 20:00', '09 23:50', '10 04:30'], ['10 20:00']],
  ['a day after a night shoot', ['09 15:00'], ['08 23:00', '09 03:00']],
  ['a card changed after midnight', ['10 01:00', '10 05:00'], ['10 20:00']],
  ['a card with the end of the previous night', ['09 20:00'], ['09 02:00']],
  ['a dawn shoot', ['09 04:30', '09 07:00'], []],
  ['the next day’s early call', [], ['10 06:00', '10 11:00']],
  [
    'recording without a turnaround',
    ['09 22:00', '10 03:00', '10 08:00'],
    ['10 13:00'],
  ],
])('finds the files of the day for %s', (_description, times, otherTimes) => {
  const takes = [...otherTimes, ...times].map(time => buildTakeAt(time));
  const takesOfDay = arrangeRecordedTakes(takes, DAY).filter(
    take => !take.isOtherDay,
  );
  expect(listFileNames(takesOfDay)).toEqual(times);
});

it.each([
  [{}, false],
  [{dayNumber: 12, date: '2027-01-09', startTc: '02:00:00:00'}, false],
  [{dayNumber: 13, date: '2027-01-09'}, true],
  [{dayNumber: 11}, true],
])('marks a CSV row with %j as isOtherDay %s', (fields, isOtherDay) => {
  expect(arrangeRecordedTakes([buildRecording(fields)], DAY)).toMatchObject([
    {isOtherDay},
  ]);
});

it('orders by the recorder’s clock when timecode restarts', () => {
  const takes = [
    buildTakeAt('09 15:00', {startTc: '01:00:00:00'}),
    buildTakeAt('09 11:00'),
  ];
  expect(listFileNames(arrangeRecordedTakes(takes, DAY))).toEqual([
    '09 11:00',
    '09 15:00',
  ]);
});

it('orders undated takes by timecode', () => {
  const takes = ['09 15:00', '09 11:00'].map(time =>
    buildTakeAt(time, {date: null}),
  );
  expect(listFileNames(arrangeRecordedTakes(takes, DAY))).toEqual([
    '09 11:00',
    '09 15:00',
  ]);
});
