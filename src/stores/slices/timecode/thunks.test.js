// The start timecode of New take, through the whole app.

import {act, screen} from '@testing-library/react-native';
import {buildProject, DAY_ID} from '../../../../test/builders';
import {
  advanceTime,
  pressButton,
  pressControl,
  pressTab,
} from '../../../../test/interactions';
import {
  advanceClockOnly,
  connectBridge,
} from '../../../../test/recorderScenario';
import {
  openConnectedTimecodeTab,
  openTimecodeTab,
} from '../../../../test/timecodeScenario';
import {createAnchor} from '../../../domain/runningTimecode';
import {updateSettings} from '../settings';
import {selectTakesByDayId} from '../takes/selectors';

async function setManualClock({store}, text) {
  const manualClock = createAnchor(text, '25', Date.now());
  await act(async () => store.dispatch(updateSettings({manualClock})));
}

async function enableManualClock(app) {
  await setManualClock(app, '01:00:00:00');
  await pressControl('switch', 'Use for new takes');
}

async function setMasterTimecode({services}, text) {
  await act(() =>
    services.masterLink.setTc(createAnchor(text, '25', Date.now())),
  );
}

/** Presses New take, and returns the take. */
async function logNewTake({store}) {
  await pressTab('Report');
  await pressButton(/^New take/);
  return selectTakesByDayId(store.getState(), DAY_ID).at(-1);
}

describe('New take', () => {
  it('prefers the recorder to the master', async () => {
    const app = await openConnectedTimecodeTab();
    await setMasterTimecode(app, '02:00:00:00');
    await connectBridge(app);
    expect((await logNewTake(app)).startTc).toBe('14:32:00:00');
  });

  it('prefers the master to the hand-set clock', async () => {
    const app = await openConnectedTimecodeTab();
    await setMasterTimecode(app, '02:00:00:00');
    await enableManualClock(app);
    expect((await logNewTake(app)).startTc).toBe('02:00:00:00');
  });

  it('converts the timecode to the rate of the project', async () => {
    const projects = [buildProject({frameRate: '24'})];
    const app = await openConnectedTimecodeTab({projects});
    await setMasterTimecode(app, '02:00:00:24');
    expect((await logNewTake(app)).startTc).toBe('02:00:00:23');
  });

  it('is blank with a stale master', async () => {
    const app = await openConnectedTimecodeTab();
    advanceClockOnly(10_000);
    expect((await logNewTake(app)).startTc).toBe('');
  });

  it('ignores the hand-set clock by default', async () => {
    const app = await openTimecodeTab();
    await setManualClock(app, '01:00:00:00');
    expect((await logNewTake(app)).startTc).toBe('');
  });

  it('uses the hand-set clock when its switch is on', async () => {
    const app = await openTimecodeTab();
    await enableManualClock(app);
    expect((await logNewTake(app)).startTc).toBe('01:00:00:00');
  });

  it('ignores an expired hand-set clock', async () => {
    const manualClock = createAnchor('01:00:00:00', '25', 0);
    const app = await openTimecodeTab({
      settings: {manualClock, isManualClockUsedForTakes: true},
    });
    expect((await logNewTake(app)).startTc).toBe('');
  });
});

describe('the editor of a take without a start timecode', () => {
  it('offers the reading of the hand-set clock when the take was logged', async () => {
    const app = await openTimecodeTab();
    await setManualClock(app, '01:00:00:00');
    await advanceTime(2000);
    await logNewTake(app);
    await advanceTime(30_000);
    await pressButton('Use hand-set clock');
    expect(screen.getByLabelText('Start TC')).toHaveDisplayValue('01:00:02:00');
  });

  it('offers the current reading of a clock that was set after the take', async () => {
    const app = await openTimecodeTab();
    await logNewTake(app);
    await advanceTime(5000);
    await setManualClock(app, '01:00:00:00');
    await pressButton('Use hand-set clock');
    expect(screen.getByLabelText('Start TC')).toHaveDisplayValue('01:00:00:00');
  });

  it('offers nothing without a hand-set clock', async () => {
    await logNewTake(await openTimecodeTab());
    expect(screen.getByLabelText('Start TC')).toHaveDisplayValue('');
    expect(screen.queryByText('Use hand-set clock')).toBeNull();
  });
});
