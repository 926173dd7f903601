import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {
  buildCastMember,
  buildProject,
  buildState,
  buildTracks,
} from '../../../test/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
  setAppState,
} from '../../../test/interactions';
import {connectBridge, operateDevice} from '../../../test/recorderScenario';
import {renderApp} from '../../../test/renderApp';

async function openRecorderTab(records) {
  const app = await renderApp({state: buildState(records)});
  await pressTab('Recorder');
  return app;
}

async function openConnectedTab(records) {
  const app = await openRecorderTab(records);
  await connectBridge(app);
  return app;
}

const getHiddenView = testId =>
  screen.getByTestId(testId, {includeHiddenElements: true});

describe('without a bridge', () => {
  it('asks for no permission before Scan', async () => {
    const {fakes} = await openRecorderTab();

    expect(screen.getByText('No bridge connected')).toBeOnTheScreen();
    expect(fakes.permissionLibrary.requestedPermissions).toEqual([]);
  });

  it('shows the signal strength of a found bridge', async () => {
    await openRecorderTab();
    await pressButton('Scan');

    expect(screen.getByText('Strong signal · -52 dBm')).toBeOnTheScreen();
  });

  it('reports a scan without results', async () => {
    const {fakes} = await openRecorderTab();
    fakes.bleManager.setInRange(false);
    await pressButton('Scan');
    await advanceTime(10_000);

    expect(screen.getByText('No bridge found')).toBeOnTheScreen();
  });

  it.each([
    ['PoweredOff', 'Bluetooth is off'],
    ['Unauthorized', /needs permission/],
    ['Unsupported', /needs Bluetooth Low Energy/],
  ])('shows a banner in Bluetooth state %s', async (state, expectedText) => {
    const {fakes} = await openRecorderTab();
    fakes.bleManager.setState(state);
    await pressButton('Scan');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the Bluetooth page on Android when Bluetooth is off', async () => {
    const {fakes} = await openRecorderTab();
    fakes.bleManager.setState('PoweredOff');
    await pressButton('Scan');
    const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('Settings');
    platformOverride.restore();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.BLUETOOTH_SETTINGS',
    );
  });

  it('mentions the maker’s app after a failed connection', async () => {
    const {fakes} = await openRecorderTab();
    fakes.bleManager.isRefusingConnections = true;
    await pressButton('Scan');
    await pressButton(/^Bag bridge/);

    expect(screen.getByRole('alert')).toHaveTextContent(/maker’s own app/);
  });

  describe('with the permission denied', () => {
    let permissionLibrary;

    beforeEach(async () => {
      ({permissionLibrary} = (await openRecorderTab()).fakes);
      permissionLibrary.promptAnswer = 'denied';
      await pressButton('Scan');
    });

    it('links to the system settings', async () => {
      await pressButton('Settings');

      expect(permissionLibrary.openSettingsCount).toBe(1);
    });

    it('removes the banner on return, once the permission is granted', async () => {
      permissionLibrary.statuses.bluetooth = 'granted';
      await setAppState('active');

      expect(screen.queryByRole('alert')).toBeNull();
    });
  });
});

describe('with a bridge', () => {
  it('names the tracks from the template', async () => {
    await openConnectedTab({
      cast: [buildCastMember({id: 'mara'})],
      trackTemplate: buildTracks({name: 'Lav 1', castMemberId: 'mara'}),
    });

    expect(screen.getByText('Lav 1')).toBeOnTheScreen();
    expect(screen.getByText('Mara')).toBeOnTheScreen();
  });

  it('shows the file name, timecode and length of a recording', async () => {
    await openConnectedTab();
    await pressButton('Record');
    await advanceTime(2000);

    expect(screen.getByText('NR12_T026.WAV')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('14:32:02:00');
    expect(screen.getByText('Recording 0:02')).toBeOnTheScreen();
  });

  it('draws the level of a track and holds its peak', async () => {
    const {fakes} = await openConnectedTab();
    fakes.bridge.getLevelDb = () => -15;
    await advanceTime(50);
    fakes.bridge.getLevelDb = () => -30;
    await advanceTime(50);

    expect(getHiddenView('meter-mask-1')).toHaveStyle({left: '50%'});
    expect(getHiddenView('meter-peak-1')).toHaveStyle({left: '75%'});
  });

  it('arms a track', async () => {
    await openConnectedTab();
    await pressControl('switch', 'Arm track 3');

    expect(screen.getByRole('switch', {name: 'Arm track 3'})).toBeChecked();
  });

  it('does not show a command that the recorder ignored', async () => {
    const {fakes} = await openConnectedTab();
    fakes.bridge.isIgnoringCommands = true;
    await pressButton('Record');

    expect(screen.getByText('Stopped')).toBeOnTheScreen();
  });

  it('shows a rate mismatch with the project', async () => {
    await openConnectedTab({projects: [buildProject({frameRate: '24'})]});

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The recorder is at 25 fps, the project at 24 fps.',
    );
  });

  it('sets both rates of the project with one tap', async () => {
    await openConnectedTab({
      projects: [buildProject({frameRate: '24', sampleRate: 96000})],
    });
    await pressButton('Set recorder');

    expect(screen.getByText('24 fps · 96 kHz')).toBeOnTheScreen();
  });
});

describe('after a link loss', () => {
  beforeEach(async () => {
    const {fakes} = await openConnectedTab();
    await operateDevice(() => fakes.bleManager.setInRange(false));
  });

  it('replaces the transport state with "Reconnecting"', () => {
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(screen.queryByText('Stopped')).toBeNull();
  });

  it('shows "Recorder disconnected" after 5 s', async () => {
    await advanceTime(5000);

    expect(screen.getByText('Recorder disconnected')).toBeOnTheScreen();
  });

  it('answers Record with "Recorder disconnected" at once', async () => {
    await pressButton('Record');

    expect(screen.getByText('Recorder disconnected')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  let app;

  beforeEach(async () => {
    app = await openConnectedTab();
    await pressButton('Recorder settings');
  });

  it.each([
    ['96 kHz', {type: 'sampleRate', value: 96000}],
    ['29.97 DF', {type: 'frameRate', value: '29.97DF'}],
    ['Low', {type: 'lcdBacklight', value: 'low'}],
  ])('sends %s to the recorder', async (label, expectedCommand) => {
    await pressControl('radio', label);

    expect(app.fakes.bridge.receivedCommands).toEqual([expectedCommand]);
  });

  it('locks the rates while recording', async () => {
    await operateDevice(app.fakes.bridge.startRecording);

    expect(screen.getByRole('radio', {name: '96 kHz'})).toBeDisabled();
    expect(screen.getByRole('radio', {name: '24 fps'})).toBeDisabled();
  });

  it('turns automatic logging off', async () => {
    await pressControl('switch', 'Log takes automatically');

    expect(app.store.getState().settings.isAutoLogEnabled).toBe(false);
  });

  it('disconnects', async () => {
    await pressButton(/^Disconnect/);

    expect(screen.getByText('No bridge connected')).toBeOnTheScreen();
  });

  it('asks before disconnecting during a recording', async () => {
    await operateDevice(app.fakes.bridge.startRecording);
    await pressButton(/^Disconnect/);

    expect(screen.getByText('Disconnect while recording?')).toBeOnTheScreen();
    expect(app.fakes.bleManager.isConnected()).toBe(true);
  });
});
