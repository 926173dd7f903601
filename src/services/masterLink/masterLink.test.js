import fc from 'fast-check';
import {JAM_DURATION_MS} from '../../../test/fakes/masterUnit';
import {
  createFakeTimecodeNetwork,
  MASTER_ADDRESS,
} from '../../../test/fakes/timecodeNetwork';
import {FRAME_RATES} from '../../domain/frameRates';
import {createAnchor, getTimecodeAt} from '../../domain/runningTimecode';
import {MAX_DEVICE_COUNT} from './devices';
import {ALL_DEVICES} from '.';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const readTimecode = anchor => getTimecodeAt(anchor, Date.now());
const listJamStates = link => link.list().map(device => device.jamState);

const buildDevices = deviceCount =>
  Array.from({length: deviceCount}, (_, index) => ({
    id: `TC-${index + 1}`,
    name: `Box ${index + 1}`,
  }));

function createNetwork(masterUnitOptions) {
  const {services, fakes} = createFakeTimecodeNetwork(masterUnitOptions);
  return {link: services.masterLink, ...fakes};
}

async function connectNetwork(masterUnitOptions) {
  const network = createNetwork(masterUnitOptions);
  network.link.connect(MASTER_ADDRESS);
  await advanceTime(0);
  return network;
}

/** Delays each request and each reply by `delayMs`. */
function delayDatagrams({udp, masterUnit}, delayMs) {
  udp.endpoints.set(MASTER_ADDRESS, request => {
    const [socket] = udp.openSockets;
    setTimeout(() => {
      const replies = masterUnit.handleDatagram(request);
      setTimeout(() => replies.forEach(socket.receiveDatagram), delayMs);
    }, delayMs);
    return [];
  });
}

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 9, 14, 32)});
});

describe('connection', () => {
  it('lists the devices that the master reports', async () => {
    const {link} = await connectNetwork();
    expect(link.list()).toMatchObject([
      {
        id: 'TC-0412',
        kind: 'slave',
        name: 'A camera',
        frameRate: '25',
        battery: 82,
        lastSeen: Date.now(),
        jamState: 'off',
      },
      {name: 'B camera'},
      {name: 'Slate'},
    ]);
  });

  it('throws for an invalid address', () => {
    expect(() => createNetwork().link.connect('cart master')).toThrow(
      RangeError,
    );
  });

  it.each([
    [4999, 'connecting'],
    [5000, 'unreachable'],
  ])('after %i ms without a first reply is %s', async (timeMs, expected) => {
    const {link} = createNetwork();
    link.connect('192.0.2.99');
    await advanceTime(timeMs);
    expect(link.getState().status).toBe(expected);
  });

  it.each([
    [9999, 'connected'],
    [10_000, 'unreachable'],
  ])('after %i ms of silence is %s', async (timeMs, expected) => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isSilent = true;
    await advanceTime(timeMs);
    expect(link.getState().status).toBe(expected);
  });

  it('connects again when the master returns', async () => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isSilent = true;
    await advanceTime(30_000);
    masterUnit.isSilent = false;
    await advanceTime(1000);
    expect(link.getState().status).toBe('connected');
  });

  it('replaces a socket that fails silently', async () => {
    const {link, udp} = await connectNetwork();
    const [socket] = udp.openSockets;
    socket.hasFailed = true;
    await advanceTime(4000);
    expect(link.getState().master.lastSeen).toBe(Date.now());
  });

  it('replaces a socket that fails to bind', async () => {
    const {link, udp} = createNetwork();
    udp.isBindFailing = true;
    link.connect(MASTER_ADDRESS);
    await advanceTime(1000);
    udp.isBindFailing = false;
    await advanceTime(3000);
    expect(link.getState().status).toBe('connected');
  });

  it('releases its socket and timers on disconnect', async () => {
    const {link, udp, masterUnit} = await connectNetwork();
    masterUnit.isSilent = true;
    await advanceTime(20_000);
    link.jam(ALL_DEVICES);
    link.disconnect();
    expect([udp.openSockets.size, jest.getTimerCount()]).toEqual([0, 0]);
  });
});

describe('status', () => {
  it('merges 50 devices from several datagrams in natural name order', async () => {
    const devices = buildDevices(50);
    const {link} = await connectNetwork({devices: devices.toReversed()});
    expect(link.list()).toMatchObject(devices);
  });

  it('ignores devices above the limit', async () => {
    const devices = buildDevices(MAX_DEVICE_COUNT + 1);
    const {link} = await connectNetwork({devices});
    expect(link.list()).toHaveLength(MAX_DEVICE_COUNT);
  });

  it.each(FRAME_RATES)('reports a constant offset at %s', async frameRate => {
    const devices = [{id: 'TC-1', name: 'Slate', offsetFrames: -3}];
    const {link} = await connectNetwork({frameRate, devices});
    const offsets = new Set();
    link.subscribe(() => offsets.add(link.list()[0].offsetFrames));
    await advanceTime(60_000);
    expect([...offsets]).toEqual([-3]);
  });

  it('compensates for network delay', async () => {
    const network = await connectNetwork();
    delayDatagrams(network, 200);
    await advanceTime(3000);
    expect(readTimecode(network.link.getTimecodeAnchor())).toBe('14:32:03:00');
  });

  it('ignores a reply to an older poll', async () => {
    const network = await connectNetwork();
    const connectedState = network.link.getState();
    delayDatagrams(network, 600);
    await advanceTime(3000);
    expect(network.link.getState()).toBe(connectedState);
  });

  it('ignores a reply that waited while the app was suspended', async () => {
    const network = await connectNetwork();
    delayDatagrams(network, 100);
    await advanceTime(1150);
    jest.setSystemTime(Date.now() + 4000);
    await advanceTime(50);
    expect(readTimecode(network.link.getTimecodeAnchor())).toBe('14:32:05:05');
  });

  it('has no timecode after 10 s with paused timers', async () => {
    const {link} = await connectNetwork();
    jest.setSystemTime(Date.now() + 10_000);
    expect(link.getTimecodeAnchor()).toBeNull();
  });

  it('reaches the same state with malformed, split, repeated and reordered datagrams', async () => {
    const options = {devices: buildDevices(20)};
    const expectedState = (await connectNetwork(options)).link.getState();
    const anyOrder = fc.shuffledSubarray([0, 0, 1, 1, 2, 3, 4], {minLength: 7});

    async function checkState(order, splitIndex, randomBytes) {
      const {link, udp, masterUnit} = createNetwork(options);
      udp.endpoints.set(MASTER_ADDRESS, request => {
        const [first, second] = masterUnit.handleDatagram(request);
        const parts = [first.slice(0, splitIndex), first.slice(splitIndex)];
        const datagrams = [first, second, ...parts, randomBytes];
        return order.map(index => datagrams[index]);
      });
      link.connect(MASTER_ADDRESS);
      await advanceTime(0);
      expect(link.getState()).toEqual(expectedState);
    }
    await fc.assert(
      fc.asyncProperty(anyOrder, fc.nat(400), fc.uint8Array(), checkState),
    );
  });
});

describe('commands', () => {
  it('sets the timecode of the master', async () => {
    const {link} = await connectNetwork();
    await link.setTc(createAnchor('10:00:00:00', '25', Date.now()));
    await advanceTime(1000);
    expect(readTimecode(link.getTimecodeAnchor())).toBe('10:00:01:00');
  });

  it('advances the timecode in a retransmitted command', async () => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isIgnoringCommands = true;
    link.setTc(createAnchor('10:00:00:00', '25', Date.now()));
    await advanceTime(1000);
    masterUnit.isIgnoringCommands = false;
    await advanceTime(1000);
    expect(readTimecode(masterUnit.getAnchor())).toBe('10:00:02:00');
  });

  it('moves a device through off, jamming and locked', async () => {
    const {link} = await connectNetwork();
    const jamStates = new Set([listJamStates(link)[0]]);
    link.subscribe(() => jamStates.add(listJamStates(link)[0]));
    await link.jam('TC-0412');
    await advanceTime(JAM_DURATION_MS);
    expect([...jamStates]).toEqual(['off', 'jamming', 'locked']);
  });

  it('keeps the jam state until a status message changes it', async () => {
    const {link, masterUnit} = await connectNetwork();
    const resultPromise = link.jam(ALL_DEVICES);
    masterUnit.isSilent = true;
    await advanceTime(3000);
    expect(await resultPromise).toBe('accepted');
    expect(listJamStates(link)).toEqual(['off', 'off', 'off']);
  });

  it('keeps the order of two commands when the first is lost once', async () => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isIgnoringCommands = true;
    link.jam(ALL_DEVICES, true);
    masterUnit.isIgnoringCommands = false;
    link.jam('TC-0418', false);
    await advanceTime(3000);
    expect(listJamStates(link)).toEqual(['locked', 'off', 'locked']);
  });

  it('executes a command once when its acknowledgement is lost', async () => {
    const {link, udp, masterUnit} = await connectNetwork();
    udp.endpoints.set(MASTER_ADDRESS, request => {
      masterUnit.handleDatagram(request);
      return [];
    });
    link.jam(ALL_DEVICES);
    await advanceTime(2000);
    expect(masterUnit.executedCommands).toHaveLength(1);
  });

  it('resolves unacknowledged after 2 s', async () => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isIgnoringCommands = true;
    const resultPromise = link.jam(ALL_DEVICES);
    await advanceTime(2000);
    expect(await resultPromise).toBe('unacknowledged');
  });

  it('drops a command that expired while timers were paused', async () => {
    const {link, masterUnit} = await connectNetwork();
    masterUnit.isIgnoringCommands = true;
    link.jam(ALL_DEVICES);
    masterUnit.isIgnoringCommands = false;
    jest.setSystemTime(Date.now() + 60_000);
    await advanceTime(1000);
    expect(masterUnit.executedCommands).toEqual([]);
  });

  it('resolves refused for an unknown device', async () => {
    const {link} = await connectNetwork();
    expect(await link.jam('TC-9999')).toBe('refused');
  });

  it('resolves unacknowledged while disconnected', async () => {
    expect(await createNetwork().link.jam(ALL_DEVICES)).toBe('unacknowledged');
  });
});
