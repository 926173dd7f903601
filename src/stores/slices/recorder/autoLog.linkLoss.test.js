import {DAY_ID} from '../../../../test/builders';
import {advanceTime, setAppState} from '../../../../test/interactions';
import {
  openConnectedStore,
  recordTake,
} from '../../../../test/recorderScenario';
import {logTake} from '../takes/thunks';
import {disconnectBridge} from './thunks';

describe('after a link loss', () => {
  it('adds no duplicate in mid-take', async () => {
    const {bridge, getTakes, getNotice, setInRange} =
      await openConnectedStore();
    bridge.startRecording();
    await setInRange(false);
    await advanceTime(8000);
    await setInRange(true);

    expect(getTakes()).toHaveLength(1);
    expect(getNotice()).toBeUndefined();
  });

  it('sets the reported end timecode of a take that ended meanwhile', async () => {
    const {bridge, getTakes, setInRange} = await openConnectedStore();
    bridge.startRecording();
    await setInRange(false);
    await advanceTime(8000);
    bridge.stopTransport();
    await advanceTime(8000);
    await setInRange(true);

    expect(getTakes()).toMatchObject([{endTc: '14:32:08:00'}]);
  });

  it('fills the take that was prepared before it with an ended recording', async () => {
    const {bridge, store, getTakes, setInRange} = await openConnectedStore();
    store.dispatch(logTake({dayId: DAY_ID}));
    await setInRange(false);
    await advanceTime(8000);
    recordTake(bridge);
    await setInRange(true);

    expect(getTakes()).toMatchObject([{fileName: 'NR12_T026.WAV'}]);
  });

  describe('that lasts 8 s', () => {
    let scenario;

    beforeEach(async () => {
      scenario = await openConnectedStore();
      await scenario.setInRange(false);
      await advanceTime(8000);
    });

    it('logs a single recording made meanwhile', async () => {
      recordTake(scenario.bridge);
      await scenario.setInRange(true);

      expect(scenario.getTakes()).toMatchObject([{startTc: '14:32:08:00'}]);
    });

    it('fills the take that the user added meanwhile', async () => {
      scenario.bridge.startRecording();
      scenario.store.dispatch(logTake({dayId: DAY_ID}));
      await advanceTime(1000);
      await scenario.setInRange(true);

      expect(scenario.getTakes()).toMatchObject([{fileName: 'NR12_T026.WAV'}]);
    });

    it('does not fill the take of a missed recording with the next one', async () => {
      recordTake(scenario.bridge);
      recordTake(scenario.bridge);
      const take = scenario.store.dispatch(logTake({dayId: DAY_ID}));
      await advanceTime(1000);
      await scenario.setInRange(true);
      scenario.bridge.startRecording();

      expect(scenario.getTakes()).toMatchObject([
        take,
        {fileName: 'NR12_T028.WAV'},
      ]);
    });

    it('does not fill a take from before a restart of the bridge', async () => {
      const take = scenario.store.dispatch(logTake({dayId: DAY_ID}));
      scenario.bridge.startNewSession();
      await advanceTime(1000);
      await scenario.setInRange(true);
      scenario.bridge.startRecording();

      expect(scenario.getTakes()).toMatchObject([
        take,
        {fileName: 'NR12_T026.WAV'},
      ]);
    });

    it('reports an ended recording as missed when a take was added meanwhile', async () => {
      recordTake(scenario.bridge);
      const take = scenario.store.dispatch(logTake({dayId: DAY_ID}));
      await scenario.setInRange(true);

      expect(scenario.getTakes()).toEqual([take]);
      expect(scenario.getNotice()).toMatchObject({recordingCount: 1});
    });

    it('adds no duplicate when the user added a take for each recording', async () => {
      recordTake(scenario.bridge);
      const take = scenario.store.dispatch(logTake({dayId: DAY_ID}));
      scenario.bridge.startRecording();
      scenario.store.dispatch(logTake({dayId: DAY_ID}));
      await scenario.setInRange(true);

      expect(scenario.getTakes()).toMatchObject([
        take,
        {fileName: 'NR12_T027.WAV'},
      ]);
    });

    it('reports the number of missed recordings', async () => {
      recordTake(scenario.bridge);
      recordTake(scenario.bridge);
      await scenario.setInRange(true);

      expect(scenario.getNotice()).toEqual({
        kind: 'missedRecordings',
        recordingCount: 2,
      });
    });

    it('warns when the bridge restarted', async () => {
      scenario.bridge.startNewSession();
      await scenario.setInRange(true);

      expect(scenario.getNotice()).toEqual({kind: 'bridgeRestarted'});
    });
  });
});

describe('on return to the foreground', () => {
  it('warns if the link was lost', async () => {
    const {getNotice, setInRange} = await openConnectedStore();
    await setAppState('background');
    await setInRange(false);
    await setAppState('active');

    expect(getNotice()).toEqual({kind: 'linkLost'});
  });

  it('does not warn if the link stayed connected', async () => {
    const {bridge, getNotice} = await openConnectedStore();
    await setAppState('background');
    recordTake(bridge);
    await setAppState('active');

    expect(getNotice()).toBeUndefined();
  });
});

describe('after a restart', () => {
  it('reconnects to the last bridge', async () => {
    const {restartStore} = await openConnectedStore();
    const {recorderLink} = await restartStore();

    expect(recorderLink.getStatus().connection).toBe('connected');
  });

  it('does not reconnect to a bridge that the user disconnected', async () => {
    const {store, restartStore} = await openConnectedStore();
    store.dispatch(disconnectBridge());
    await advanceTime(0);
    const {recorderLink} = await restartStore();

    expect(recorderLink.getStatus().connection).toBe('disconnected');
  });

  it('completes the rolling take without a duplicate', async () => {
    const {bridge, restartStore} = await openConnectedStore();
    bridge.startRecording();
    await advanceTime(1000);
    const {getTakes} = await restartStore();
    bridge.stopTransport();

    expect(getTakes()).toMatchObject([
      {startTc: '14:32:00:00', endTc: '14:32:01:00'},
    ]);
  });

  it('reports a recording made while the app was closed', async () => {
    const {bridge, restartStore} = await openConnectedStore();
    const {getNotice} = await restartStore(() => recordTake(bridge));

    expect(getNotice()).toEqual({kind: 'missedRecordings', recordingCount: 1});
  });
});
