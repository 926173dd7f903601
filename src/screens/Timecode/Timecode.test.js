import {screen} from '@testing-library/react-native';
import {buildProject} from '../../../test/builders';
import {JAM_DURATION_MS} from '../../../test/fakes/masterUnit';
import {
  advanceTime,
  fillField,
  pressButton,
  pressTab,
  setAppState,
} from '../../../test/interactions';
import {
  advanceClockOnly,
  connectBridge,
  operateDevice,
} from '../../../test/recorderScenario';
import {
  getDeviceCard,
  openConnectedTimecodeTab,
  openTimecodeTab,
} from '../../../test/timecodeScenario';

const HOUR_MS = 60 * 60 * 1000;

const getClock = () => screen.getAllByText(/^(..:){3}..$/)[0];

async function editTimecode(text) {
  await pressButton('Edit timecode');
  await fillField('New timecode', text);
  await pressButton('Set timecode');
}

async function connectByAddress(text) {
  await pressButton('Connect');
  await fillField('Master unit address', text);
  await pressButton('Connect');
}

/** Moves the clock on by `durationMs`, and runs the timers of the last second only. */
async function skipTime(durationMs) {
  advanceClockOnly(durationMs - 1000);
  await advanceTime(1000);
}

describe('connection', () => {
  it('connects to a discovered master', async () => {
    await openTimecodeTab();
    await pressButton('Connect');
    await advanceTime(1000);
    await pressButton(/^Cart master/);
    expect(screen.getByText('3 devices')).toBeOnTheScreen();
  });

  it('connects to a typed address again after a restart', async () => {
    const {restartApp} = await openTimecodeTab();
    await connectByAddress(' 192.0.2.40 ');
    await advanceTime(1000);
    await restartApp();
    await pressTab('Timecode');
    expect(screen.getByText('3 devices')).toBeOnTheScreen();
  });

  it('rejects an invalid address', async () => {
    await openTimecodeTab();
    await connectByAddress('192.0.2');
    expect(screen.getByText(/^Type the address/)).toBeOnTheScreen();
  });

  it('reports a master that does not answer', async () => {
    await openTimecodeTab({settings: {masterAddress: '192.0.2.99'}});
    await advanceTime(5000);
    expect(screen.getByText('Master unit not reachable')).toBeOnTheScreen();
  });

  it('forgets a master that does not answer', async () => {
    await openTimecodeTab({settings: {masterAddress: '192.0.2.99'}});
    await advanceTime(5000);
    await pressButton('Change unit');
    await pressButton('Forget unit');
    expect(screen.getByText('No master unit connected')).toBeOnTheScreen();
  });

  it('shows every device as stale when the master is lost', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    fakes.masterUnit.isSilent = true;
    await skipTime(10_000);
    expect(screen.getByText('Master unit not reachable')).toBeOnTheScreen();
    expect(screen.getAllByText('No signal')).toHaveLength(3);
  });

  it('closes the socket on Disconnect', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    await pressButton('Master unit options');
    await pressButton('Disconnect');
    expect(fakes.udp.openSockets.size).toBe(0);
  });

  it('opens a new socket on return to the foreground', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    const [oldSocket] = fakes.udp.openSockets;
    await setAppState('background');
    await setAppState('active');
    expect(fakes.udp.openSockets.size).toBe(1);
    expect(fakes.udp.openSockets).not.toContain(oldSocket);
  });

  it('links to system settings when the local network is denied', async () => {
    const {fakes} = await openTimecodeTab();
    fakes.bonjour.isDenied = true;
    await pressButton('Connect');
    await pressButton('Settings');
    expect(fakes.permissionLibrary.openSettingsCount).toBe(1);
  });
});

describe('devices', () => {
  it('shows ID, timecode, frame rate, last seen and battery', async () => {
    await openConnectedTimecodeTab();
    expect(getDeviceCard('A camera')).toHaveTextContent(
      /TC-0412.*14:32:00:00.*25 fps · seen now.*82%/,
    );
  });

  it.each([
    [{battery: 12}, /low battery 12%/],
    [{frameRate: '24'}, /Wrong frame rate/],
    [{offsetFrames: -3}, /−3 frames/],
  ])('warns about a device with %j', async (fields, expectedWarning) => {
    const {fakes} = await openConnectedTimecodeTab();
    fakes.masterUnit.addDevice({id: 'TC-9', name: 'Drone', ...fields});
    await advanceTime(1000);
    expect(getDeviceCard('Drone')).toHaveAccessibleName(expectedWarning);
  });

  it('warns when the master has another rate than the project', async () => {
    await openConnectedTimecodeTab({
      projects: [buildProject({frameRate: '24'})],
    });
    expect(
      screen.getByText(/runs at 25 fps, but this project is 24 fps/),
    ).toBeOnTheScreen();
  });

  it('draws synchronized devices on one frame when rendering is slow', async () => {
    await openConnectedTimecodeTab();
    await pressTab('Report');
    let nowMs = Date.now();
    const nowSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => (nowMs += 40));
    await pressTab('Timecode');
    nowSpy.mockRestore();
    expect(screen.getAllByText(getClock().props.children)).toHaveLength(4);
  });

  it('holds the last timecode of a stale device', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    fakes.masterUnit.setDeviceSilent('TC-0412', true);
    await skipTime(45_000);
    expect(getDeviceCard('A camera')).toHaveTextContent(
      /14:32:00:00.*seen 45 s ago/,
    );
  });

  it('jams one device', async () => {
    await openConnectedTimecodeTab();
    await pressButton(/^B camera/);
    await pressButton(/^Turn on continuous jam/);
    await advanceTime(JAM_DURATION_MS);
    expect(getDeviceCard('B camera')).toHaveTextContent(/Locked/);
    expect(screen.getAllByText('Jam off')).toHaveLength(2);
  });

  it('jams all devices', async () => {
    await openConnectedTimecodeTab();
    await pressButton('Jam all');
    expect(screen.getAllByText('Jamming')).toHaveLength(3);
  });

  it('turns jam off for one device', async () => {
    await openConnectedTimecodeTab();
    await pressButton('Jam all');
    await pressButton(/^B camera/);
    await pressButton(/^Turn off continuous jam/);
    expect(getDeviceCard('B camera')).toHaveTextContent(/Jam off/);
  });

  it('turns jam off for all devices', async () => {
    await openConnectedTimecodeTab();
    await pressButton('Jam all');
    await pressButton('Master unit options');
    await pressButton('Turn off jam on all devices');
    expect(screen.getAllByText('Jam off')).toHaveLength(3);
  });

  it.each(['Jam all', 'Set from clock'])(
    'reports an unacknowledged %s',
    async buttonName => {
      const {fakes} = await openConnectedTimecodeTab();
      fakes.masterUnit.isIgnoringCommands = true;
      await pressButton(buttonName);
      await advanceTime(2000);
      expect(screen.getByText(/master unit didn’t confirm/)).toBeOnTheScreen();
    },
  );

  it('keeps device status out of the store', async () => {
    const {store} = await openConnectedTimecodeTab();
    const initialState = store.getState();
    await advanceTime(3000);
    expect(store.getState()).toBe(initialState);
  });
});

describe('setting the master', () => {
  it('sets a typed timecode', async () => {
    await openConnectedTimecodeTab();
    await editTimecode('10000000');
    expect(getClock()).toHaveTextContent('10:00:00:00');
  });

  it('sets the time of day', async () => {
    await openConnectedTimecodeTab();
    await editTimecode('10000000');
    await pressButton('Set from clock');
    expect(getClock()).toHaveTextContent('14:32:00:00');
  });

  it('rejects frame 25 at 25 fps', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    await editTimecode('10000025');
    expect(screen.getByText('Frames go up to 24 at 25 fps.')).toBeOnTheScreen();
    expect(fakes.masterUnit.executedCommands).toEqual([]);
  });

  it('reports a master that was lost while the sheet was open', async () => {
    const {fakes} = await openConnectedTimecodeTab();
    await pressButton('Edit timecode');
    fakes.masterUnit.isSilent = true;
    await skipTime(10_000);
    await fillField('New timecode', '10000000');
    await pressButton('Set timecode');
    await advanceTime(2000);
    expect(
      screen.getByText(/didn’t confirm the new timecode/),
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['Edit timecode', () => editTimecode('10000000')],
  ['Set from clock', () => pressButton('Set from clock')],
])('%s while the recorder is rolling', (_title, requestChange) => {
  it.each([
    ['Cancel', 0],
    ['Change', 1],
  ])('after %s has sent %i commands', async (answer, expectedCount) => {
    const {services, fakes} = await openConnectedTimecodeTab();
    await connectBridge({services, fakes});
    await operateDevice(fakes.bridge.startRecording);
    await requestChange();
    await pressButton(answer);
    expect(fakes.masterUnit.executedCommands).toHaveLength(expectedCount);
  });
});

describe('the clock set by hand', () => {
  it('runs from a typed timecode, with its label', async () => {
    await openTimecodeTab();
    await editTimecode('10000000');
    await advanceTime(2100);
    expect(getClock()).toHaveTextContent(/^10:00:02:/);
    expect(screen.getByText('Set by hand')).toBeOnTheScreen();
  });

  it('is 3.6 s behind the time of day after an hour at 23.976', async () => {
    await openTimecodeTab({projects: [buildProject({frameRate: '23.976'})]});
    await pressButton('Set from clock');
    await pressTab('Report');
    await skipTime(HOUR_MS);
    await pressTab('Timecode');
    expect(getClock()).toHaveTextContent('15:31:56:09');
  });

  it('keeps counting across a restart', async () => {
    const {restartApp} = await openTimecodeTab();
    await editTimecode('10000000');
    await skipTime(HOUR_MS);
    await restartApp();
    await pressTab('Timecode');
    expect(getClock()).toHaveTextContent('11:00:00:00');
  });

  it('is not redrawn while another tab is focused', async () => {
    await openTimecodeTab();
    await editTimecode('10000000');
    const clock = getClock();
    await pressTab('Report');
    await advanceTime(2000);
    expect(clock).toHaveTextContent('10:00:00:00');
  });

  it('can be cleared', async () => {
    await openTimecodeTab();
    await pressButton('Set from clock');
    await pressButton('Clear hand-set clock');
    expect(screen.getByText('No timecode source')).toBeOnTheScreen();
  });

  it.each([
    [18 * HOUR_MS - 1000, 'Set by hand'],
    [18 * HOUR_MS, 'No timecode source'],
  ])('after %i ms shows "%s"', async (durationMs, expectedLabel) => {
    await openTimecodeTab();
    await pressButton('Set from clock');
    await skipTime(durationMs);
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });
});
