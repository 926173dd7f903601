import {Buffer} from 'buffer';
import fc from 'fast-check';
import {buildTracks, DAY_ID, PROJECT_ID} from '../../../../test/builders';
import {advanceTime} from '../../../../test/interactions';
import {
  buildEarlierTake,
  openConnectedStore,
  recordTake,
} from '../../../../test/recorderScenario';
import {removeTake} from '../takes';
import {editTake, logTake} from '../takes/thunks';
import {editTrackTemplate} from '../trackTemplates/thunks';

function logEditedTake(store, changes) {
  const {id: takeId} = store.dispatch(logTake({dayId: DAY_ID}));
  store.dispatch(editTake({dayId: DAY_ID, takeId, changes}));
}

describe('a recording', () => {
  it('adds the next take with the reported file name and start timecode', async () => {
    const {bridge, getTakes} = await openConnectedStore({
      takes: [buildEarlierTake({take: 3})],
    });
    bridge.startRecording();

    expect(getTakes()[1]).toMatchObject({
      scene: '12',
      slate: 'A',
      take: 4,
      fileName: 'NR12_T026.WAV',
      fileNameSource: 'recorder',
      startTc: '14:32:00:00',
      endTc: null,
    });
  });

  it('sets the armed tracks, also those outside the template', async () => {
    const {bridge, getTakes} = await openConnectedStore();
    bridge.updateState({armedTracks: [2, 5]});
    bridge.startRecording();

    expect(getTakes()[0].tracks).toMatchObject([
      {index: 1, name: 'Boom', armed: false},
      {index: 2, name: 'Lav 1', armed: true},
      {index: 5, name: '', armed: true},
    ]);
  });

  it('sets the end timecode at stop', async () => {
    const {bridge, getTakes} = await openConnectedStore();
    bridge.startRecording();
    await advanceTime(2400);
    bridge.stopTransport();

    expect(getTakes()).toMatchObject([{endTc: '14:32:02:10'}]);
  });

  it('converts its timecodes to the frame rate of the project', async () => {
    const {bridge, getTakes} = await openConnectedStore();
    bridge.updateState({frameRate: '30'});
    await advanceTime(990);
    recordTake(bridge);

    expect(getTakes()).toMatchObject([
      {startTc: '14:32:00:24', endTc: '14:32:00:24'},
    ]);
  });

  it('keeps a track change made on the previous take', async () => {
    const {bridge, getTakes} = await openConnectedStore({
      takes: [
        buildEarlierTake({
          tracks: buildTracks('Boom', 'Plant'),
          areTracksEdited: true,
        }),
      ],
    });
    bridge.startRecording();

    expect(getTakes()[1].tracks[1].name).toBe('Plant');
  });

  it('prefers a template edit to an earlier track change on the previous take', async () => {
    const {bridge, store, getTakes} = await openConnectedStore({
      takes: [
        buildEarlierTake({tracks: buildTracks('Plant'), areTracksEdited: true}),
      ],
    });
    store.dispatch(editTrackTemplate(PROJECT_ID, buildTracks('Mara')));
    bridge.startRecording();

    expect(getTakes()[1].tracks[0].name).toBe('Mara');
  });

  it('fills the newest take if it was made during the connection', async () => {
    const {bridge, store, getTakes} = await openConnectedStore();
    store.dispatch(
      logTake({
        dayId: DAY_ID,
        fields: {note: 'Pickup', startTc: '14:32:00:00'},
      }),
    );
    await advanceTime(1000);
    bridge.startRecording();

    expect(getTakes()).toMatchObject([
      {note: 'Pickup', startTc: '14:32:01:00', fileName: 'NR12_T026.WAV'},
    ]);
  });

  it('does not fill a take with a typed file name', async () => {
    const {bridge, store, getTakes} = await openConnectedStore();
    const changes = {fileName: 'WILD007.WAV'};
    logEditedTake(store, changes);
    bridge.startRecording();

    expect(getTakes()).toMatchObject([changes, {fileName: 'NR12_T026.WAV'}]);
  });

  it('does not fill a take with a typed start timecode', async () => {
    const {bridge, store, getTakes} = await openConnectedStore();
    logEditedTake(store, {startTc: '07:30:00:00'});
    bridge.startRecording();

    expect(getTakes()).toMatchObject([
      {startTc: '07:30:00:00'},
      {startTc: '14:32:00:00'},
    ]);
  });

  it('fills a take whose typed file name is its own', async () => {
    const {bridge, store, getTakes} = await openConnectedStore();
    logEditedTake(store, {fileName: 'NR12_T026'});
    bridge.startRecording();

    expect(getTakes()).toMatchObject([{fileName: 'NR12_T026.WAV'}]);
  });

  it('does not fill a take that has a recording', async () => {
    const {bridge, getTakes} = await openConnectedStore();
    recordTake(bridge);
    recordTake(bridge);

    expect(getTakes()).toMatchObject([
      {fileName: 'NR12_T026.WAV'},
      {fileName: 'NR12_T027.WAV'},
    ]);
  });

  it('does not restore its take after the user deleted it', async () => {
    const {bridge, store, getTakes} = await openConnectedStore();
    bridge.startRecording();
    store.dispatch(removeTake({dayId: DAY_ID, takeId: getTakes()[0].id}));
    bridge.stopTransport();

    expect(getTakes()).toEqual([]);
  });

  it('adds no take with automatic logging off', async () => {
    const {bridge, getTakes} = await openConnectedStore({
      settings: {isAutoLogEnabled: false},
    });
    recordTake(bridge);

    expect(getTakes()).toEqual([]);
  });

  it('is stored without a timer', async () => {
    const {bridge, keyValueStorage} = await openConnectedStore();
    bridge.startRecording();
    await new Promise(jest.requireActual('node:timers').setImmediate);

    expect([...keyValueStorage.rows.values()].join()).toContain(
      'NR12_T026.WAV',
    );
  });
});

it('adds no take for playback', async () => {
  const {bridge, getTakes} = await openConnectedStore();
  bridge.startPlayback();
  bridge.stopTransport();

  expect(getTakes()).toEqual([]);
});

it('reports no missed recording on return to an earlier bridge session', async () => {
  const {bridge, recorderLink, getTakes, store} = await openConnectedStore();
  recordTake(bridge);
  const {recording} = recorderLink.getStatus().recorder;
  bridge.startNewSession();
  recordTake(bridge);
  bridge.updateState({recording});

  expect(getTakes()).toHaveLength(2);
  expect(store.getState().recorder.notices).not.toHaveProperty(
    'missedRecordings',
  );
});

it('logs one take for each recording among malformed packets', async () => {
  const {bridge, getTakes} = await openConnectedStore();
  const malformedPacket = fc
    .tuple(
      fc.constantFrom(0x11, 0x12, 0x13, 0x21),
      fc.nat(255),
      fc.constantFrom(0x00, 0x01, 0x02, 0x12),
      fc.uint8Array({minLength: 17, maxLength: 17}),
      fc.nat(20),
    )
    .map(([firstByte, sequence, fragmentByte, body, byteCount]) =>
      Buffer.from(
        [firstByte, sequence, fragmentByte, ...body].slice(0, byteCount),
      ),
    );

  fc.assert(
    fc.property(fc.array(malformedPacket, {size: 'medium'}), packets => {
      const takeCount = getTakes().length;
      packets.forEach(bridge.sendPacket);
      recordTake(bridge);

      expect(getTakes()).toHaveLength(takeCount + 1);
    }),
  );
});
