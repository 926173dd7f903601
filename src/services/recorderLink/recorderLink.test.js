import {Buffer} from 'buffer';
import {START_TIME} from '../../../test/fakeClock';
import {BLE_ERROR_CODE} from '../../../test/fakes/bleManager';
import {createFakeRecorder} from '../../../test/fakes/recorder';
import {advanceTime} from '../../../test/interactions';
import {advanceClockOnly, operateDevice} from '../../../test/recorderScenario';
import {getTimecodeAt} from '../../domain/runningTimecode';

const DIM_COMMAND = {type: 'ledBrightness', value: 1};

let link;
let bridge;
let bleManager;

function createLink(platform) {
  const {services, fakes} = createFakeRecorder({platform});
  link = services.recorderLink;
  ({bridge, bleManager} = fakes);
}

const connectLink = options =>
  operateDevice(() => link.connect(bridge, options));
const setInRange = isInRange =>
  operateDevice(() => bleManager.setInRange(isInRange));

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
  createLink();
});

describe('scan', () => {
  it('lists a bridge once, with its signal strength', async () => {
    await operateDevice(link.scan);
    await setInRange(true);

    expect(link.getStatus().scan.bridges).toEqual([
      {id: bridge.id, name: 'Bag bridge', rssi: -52},
    ]);
  });

  it('ends after 10 s', async () => {
    await operateDevice(link.scan);
    await advanceTime(10_000);

    expect(bleManager.isScanning()).toBe(false);
  });

  it('ends when a connection starts', async () => {
    await operateDevice(link.scan);
    await connectLink();

    expect(bleManager.isScanning()).toBe(false);
  });

  it.each(['scanFailed', 'locationOff'])('reports %s', async failure => {
    bleManager.scanErrorCode = BLE_ERROR_CODE[failure];
    await operateDevice(link.scan);

    expect(link.getStatus().scan).toMatchObject({isScanning: false, failure});
  });
});

describe.each(['ios', 'android'])('connection on %s', platform => {
  beforeEach(() => createLink(platform));

  it('fails after 10 s without an answer', async () => {
    await setInRange(false);
    await connectLink();
    await advanceTime(10_000);

    expect(link.getStatus()).toMatchObject({
      connection: 'disconnected',
      failure: 'connectionFailed',
    });
  });

  it('reports a bridge with another protocol version', async () => {
    bridge.isSilent = true;
    await connectLink();
    bridge.sendPacket(Buffer.from('210001', 'hex'));
    await advanceTime(4000);

    expect(link.getStatus().failure).toBe('unsupportedVersion');
  });

  it('reconnects after a long outage', async () => {
    await connectLink();
    await setInRange(false);
    await advanceTime(600_000);
    await setInRange(true);

    expect(link.getStatus().connection).toBe('connected');
  });

  it('reconnects while timers are paused', async () => {
    await connectLink();
    advanceClockOnly(2000);
    await setInRange(false);
    await setInRange(true);

    expect(link.getStatus().connection).toBe('connected');
  });

  it('reconnects when Bluetooth is switched on again', async () => {
    await connectLink();
    bleManager.setState('PoweredOff');
    await advanceTime(60_000);
    await operateDevice(() => bleManager.setState('PoweredOn'));

    expect(link.getStatus().connection).toBe('connected');
  });

  it('retries a refused connection once a second', async () => {
    bleManager.isRefusingConnections = true;
    await connectLink({isAutomatic: true});
    await advanceTime(9500);

    expect(bleManager.attemptCount).toBe(10);
  });

  it('treats 4 s without a state message as a link loss', async () => {
    await connectLink();
    bridge.isSilent = true;
    await advanceTime(4000);

    expect(link.getStatus().connection).toBe('reconnecting');
  });

  it('does not reconnect after disconnect', async () => {
    await connectLink();
    link.disconnect();
    await advanceTime(60_000);

    expect(bleManager.isConnected()).toBe(false);
  });

  it('cancels a pending attempt on disconnect', async () => {
    await setInRange(false);
    await connectLink();
    link.disconnect();
    await setInRange(true);

    expect(bleManager.isConnected()).toBe(false);
  });
});

describe('send', () => {
  beforeEach(async () => {
    await connectLink();
    await advanceTime(1000);
  });

  it('delivers queued commands in order after a short outage', async () => {
    const commands = [DIM_COMMAND, {type: 'ledBrightness', value: 4}];
    await setInRange(false);
    commands.forEach(link.send);
    await advanceTime(4900);
    await setInRange(true);

    expect(bridge.receivedCommands).toEqual(commands);
  });

  it('drops a queued command after 5 s', async () => {
    await setInRange(false);
    const result = link.send(DIM_COMMAND);
    await advanceTime(5000);
    await setInRange(true);

    expect(await result).toBe('dropped');
    expect(bridge.receivedCommands).toEqual([]);
  });

  it('expires a queued command by timestamp while timers are paused', async () => {
    await setInRange(false);
    const result = link.send(DIM_COMMAND);
    advanceClockOnly(5001);
    await setInRange(true);

    expect(await result).toBe('dropped');
    expect(bridge.receivedCommands).toEqual([]);
  });

  it('never queues record', async () => {
    await setInRange(false);
    const result = await link.send({type: 'record'});
    await setInRange(true);

    expect(result).toBe('dropped');
    expect(bridge.receivedCommands).toEqual([]);
  });

  it.each([
    ['repeats stop', 'stop', [{type: 'stop'}]],
    ['never repeats record', 'record', []],
  ])('%s after a failed write', async (_title, type, expectedCommands) => {
    bleManager.isWriteFailing = true;
    link.send({type});
    bleManager.isWriteFailing = false;
    await advanceTime(1000);

    expect(bridge.receivedCommands).toEqual(expectedCommands);
  });

  it('drops a queued stop when a later recording has begun', async () => {
    bridge.startRecording();
    await setInRange(false);
    link.send({type: 'stop'});
    bridge.stopTransport();
    bridge.startRecording();
    await setInRange(true);

    expect(bridge.receivedCommands).toEqual([]);
  });

  it.each([
    {type: 'sampleRate', value: 96000},
    {type: 'frameRate', value: '24'},
    {type: 'arm', track: 1, isArmed: false},
    {type: 'play'},
  ])('withholds $type while recording', async command => {
    bridge.startRecording();

    expect(await link.send(command)).toBe('lockedWhileRecording');
    expect(bridge.receivedCommands).toEqual([]);
  });
});

describe('getTimecodeAnchor', () => {
  beforeEach(() => connectLink());

  it('counts on from the last message', async () => {
    await advanceTime(1200);

    expect(getTimecodeAt(link.getTimecodeAnchor(), Date.now())).toBe(
      '14:32:01:05',
    );
  });

  it.each([
    ['after a link loss', () => bleManager.setInRange(false)],
    ['when it is stale', () => advanceClockOnly(2001)],
    ['during playback', () => bridge.startPlayback()],
  ])('is null %s', (_title, changeState) => {
    changeState();

    expect(link.getTimecodeAnchor()).toBeNull();
  });

  it('is null while a record-run generator is held', async () => {
    bridge.generatorMode = 'held';
    await advanceTime(500);

    expect(link.getTimecodeAnchor()).toBeNull();
  });
});
