import {screen} from '@testing-library/react-native';
import {buildState, buildTracks, DAY_ID} from '../../../../../test/builders';
import {advanceTime, pressButton} from '../../../../../test/interactions';
import {
  buildEarlierTake,
  connectBridge,
  operateDevice,
} from '../../../../../test/recorderScenario';
import {renderApp} from '../../../../../test/renderApp';

const EDITED_TRACKS = {tracks: buildTracks('Plant'), areTracksEdited: true};
const RECORDING_BAR_LABEL = /Open the Recorder tab$/;

/** Opens the Report tab after take 12 / A / 1, with a connected recorder. */
async function openReportTab({takeFields, settings} = {}) {
  const app = await renderApp({
    state: buildState({takes: [buildEarlierTake(takeFields)], settings}),
  });
  await connectBridge(app);
  return {
    startRecording: () => operateDevice(app.fakes.bridge.startRecording),
    stopRecording: () => operateDevice(app.fakes.bridge.stopTransport),
    getAddedTakes: () => app.store.getState().takes[DAY_ID].slice(1),
  };
}

describe('start timecode', () => {
  it('comes from the recorder', async () => {
    const {getAddedTakes} = await openReportTab();
    await advanceTime(200);
    await pressButton(/^New take/);

    expect(getAddedTakes()).toMatchObject([{startTc: '14:32:00:05'}]);
  });

  it.each([
    ['track', EDITED_TRACKS, /^New take/, 'Keep tracks'],
    ['scene', {}, 'Next scene', 'Start scene'],
  ])(
    'is read before the %s prompt',
    async (_name, takeFields, button, answer) => {
      const {getAddedTakes} = await openReportTab({takeFields});
      await pressButton(button);
      await advanceTime(3000);
      await pressButton(answer);

      expect(getAddedTakes()).toMatchObject([{startTc: '14:32:00:00'}]);
    },
  );
});

describe('while recording', () => {
  let tab;

  beforeEach(async () => {
    tab = await openReportTab();
    await tab.startRecording();
  });

  it('Next slate relabels the rolling take', async () => {
    await pressButton(/^Next slate/);

    expect(tab.getAddedTakes()).toMatchObject([
      {slate: 'B', take: 1, fileName: 'NR12_T026.WAV'},
    ]);
  });

  it('Undo restores the label', async () => {
    await pressButton(/^Next slate/);
    await pressButton('Undo');

    expect(tab.getAddedTakes()).toMatchObject([{slate: 'A', take: 2}]);
  });

  it('Next scene relabels the take that was rolling at the tap', async () => {
    await pressButton(/^Next scene/);
    await tab.stopRecording();
    await pressButton('Start scene');

    expect(tab.getAddedTakes()).toMatchObject([{scene: '13', take: 1}]);
  });

  it('New take is not offered', () => {
    expect(screen.queryByRole('button', {name: /^New take/})).toBeNull();
  });

  it('Open take opens the rolling take', async () => {
    await pressButton('Open take, 12 / A / 2');

    expect(screen.getByDisplayValue('NR12_T026.WAV')).toBeOnTheScreen();
  });

  it('the editor offers a take that the recorder logs while it is open', async () => {
    await pressButton('Open take, 12 / A / 2');
    await tab.stopRecording();
    await tab.startRecording();
    await pressButton('Open');

    expect(screen.getByDisplayValue('NR12_T027.WAV')).toBeOnTheScreen();
  });

  it('the recording bar has no Stop', () => {
    expect(screen.getByLabelText(RECORDING_BAR_LABEL)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Stop/)).toBeNull();
  });

  it('the recording bar opens the Recorder tab, which has no bar', async () => {
    await pressButton(RECORDING_BAR_LABEL);

    expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
    expect(screen.queryByLabelText(RECORDING_BAR_LABEL)).toBeNull();
  });

  it('the recording bar disappears at stop', async () => {
    await tab.stopRecording();

    expect(screen.queryByLabelText(RECORDING_BAR_LABEL)).toBeNull();
  });
});

describe('a recording that starts during a prompt', () => {
  it('receives the scene', async () => {
    const {startRecording, getAddedTakes} = await openReportTab();
    await pressButton('Next scene');
    await startRecording();
    await pressButton('Start scene');

    expect(getAddedTakes()).toMatchObject([
      {scene: '13', fileName: 'NR12_T026.WAV'},
    ]);
  });

  it('replaces the requested take', async () => {
    const {startRecording, getAddedTakes} = await openReportTab({
      takeFields: EDITED_TRACKS,
    });
    await pressButton(/^New take/);
    await startRecording();
    await pressButton('Keep tracks');

    expect(getAddedTakes()).toHaveLength(1);
  });
});

it('Next slate adds a take during a recording that was not logged', async () => {
  const {startRecording, getAddedTakes} = await openReportTab({
    settings: {isAutoLogEnabled: false},
  });
  await startRecording();
  await pressButton('Next slate');

  expect(getAddedTakes()).toMatchObject([{slate: 'B', take: 1}]);
});
