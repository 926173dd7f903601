import {buildDay, buildProject, DAY_ID} from '../../../../test/builders';
import {
  buildEarlierTake,
  openConnectedStore,
} from '../../../../test/recorderScenario';
import {MAX_TAKES_PER_DAY} from '../../../constants/limits';
import {removeDay} from '../../actions';
import {selectCurrentDay} from '../days/selectors';
import {updateSettings} from '../settings';

const SECOND_DAY = buildDay({id: 'day-2', dayNumber: 2, isCurrent: false});

async function startRecording(records) {
  const scenario = await openConnectedStore(records);
  scenario.bridge.startRecording();
  return scenario;
}

it('shows no notice when the current day is today', async () => {
  const {getNotice} = await startRecording();

  expect(getNotice()).toBeUndefined();
});

it('logs on today, with a notice, while an older day is current', async () => {
  const {getTakes, getNotice} = await startRecording({
    days: [buildDay({date: '2027-01-08'}), SECOND_DAY],
  });

  expect(getTakes(SECOND_DAY.id)).toHaveLength(1);
  expect(getNotice()).toEqual({kind: 'loggedOnDay', day: SECOND_DAY});
});

it('shows a notice when a later day has the same date as the current day', async () => {
  const {getNotice} = await startRecording({days: [buildDay(), SECOND_DAY]});

  expect(getNotice()).toMatchObject({kind: 'loggedOnDay', day: {id: DAY_ID}});
});

it('adds a day, with a notice, when the project has only older ones', async () => {
  const {store, getTakes, getNotice} = await startRecording({
    days: [buildDay({date: '2027-01-08'})],
  });

  const day = selectCurrentDay(store.getState());
  expect(day).toMatchObject({dayNumber: 2, date: '2027-01-09'});
  expect(getTakes(day.id)).toHaveLength(1);
  expect(getNotice().kind).toBe('addedDay');
});

it('stays on the day of a night shoot after midnight', async () => {
  const {getTakes, getNotice} = await startRecording({
    now: new Date(2027, 0, 10, 1),
    takes: [
      buildEarlierTake({createdAt: new Date(2027, 0, 9, 23).toISOString()}),
    ],
  });

  expect(getTakes()).toHaveLength(2);
  expect(getNotice()).toBeUndefined();
});

it('stays in the project being shot while an old project is open', async () => {
  const {bridge, store, getTakes, getNotice} = await startRecording({
    projects: [buildProject(), buildProject({id: 'old'})],
    days: [
      buildDay(),
      buildDay({id: 'old-day', projectId: 'old', date: '2026-10-01'}),
    ],
  });
  bridge.stopTransport();
  store.dispatch(updateSettings({activeProjectId: 'old'}));
  bridge.startRecording();

  expect(getTakes()).toHaveLength(2);
  expect(getNotice().kind).toBe('loggedOnDay');
});

it('reports a recording made with no project open', async () => {
  const {getNotice} = await startRecording({projects: []});

  expect(getNotice()).toEqual({kind: 'noProject'});
});

it('reports a recording that a full day cannot hold', async () => {
  const takes = Array.from({length: MAX_TAKES_PER_DAY}, () =>
    buildEarlierTake(),
  );
  const {getNotice} = await startRecording({takes});

  expect(getNotice()).toEqual({kind: 'dayFull'});
});

it('removes the notice of a deleted day', async () => {
  const {bridge, store, getNotice} = await openConnectedStore({days: []});
  bridge.startRecording();
  const {id: dayId, projectId} = getNotice().day;
  store.dispatch(removeDay({projectId, dayId}));

  expect(getNotice()).toBeUndefined();
});
