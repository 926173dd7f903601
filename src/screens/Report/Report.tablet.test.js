import {fireEvent, screen} from '@testing-library/react-native';
import {buildDay, buildTakes} from '../../../test/builders';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import {
  buildEarlierTake,
  connectBridge,
  operateDevice,
} from '../../../test/recorderScenario';
import {getFieldValue, openTake, renderTakeLog} from '../../../test/takeLog';
import * as takeDetailsModule from '../../components/feature/takes/TakeRow/TakeDetails';

const INITIAL_SCROLL_MS = 1000;

describe('on a tablet', () => {
  it('edits the selected take beside the table', async () => {
    await renderTakeLog({viewport: 'tablet', takes: buildTakes(2)});
    await openTake('12 / A / 1');
    await fillField('Note', 'Good');
    expect(
      screen.getByRole('button', {name: 'Take 12 / A / 1, Good'}),
    ).toBeOnTheScreen();
  });

  it('selects a new take', async () => {
    await renderTakeLog({viewport: 'tablet', takes: buildTakes(2)});
    await pressButton(/^New take/);
    expect(getFieldValue('Take')).toBe('3');
  });

  it.each([
    ['follows an automatic take while the editor is untouched', false, '2'],
    ['stays on its take once the editor has been touched', true, '1'],
  ])('%s', async (_title, isTouched, expected) => {
    const app = await renderTakeLog({
      viewport: 'tablet',
      takes: [buildEarlierTake()],
    });
    await connectBridge(app);
    if (isTouched) {
      fireEvent(screen.getByText('Tracks'), 'startShouldSetResponderCapture');
    }
    await operateDevice(app.fakes.bridge.startRecording);
    expect(getFieldValue('Take')).toBe(expected);
  });

  it("closes the previous day's take when the day changes", async () => {
    const days = [
      buildDay(),
      buildDay({id: 'day-2', dayNumber: 2, isCurrent: false}),
    ];
    await renderTakeLog({viewport: 'tablet', days, takes: buildTakes(1)});
    await pressButton(/^Shooting day:/);
    await pressControl('radio', /^Day 2/);
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('renders only the edited row for a keystroke on a day of 1,200 takes', async () => {
    const renderDetails = jest.spyOn(takeDetailsModule, 'default');
    await renderTakeLog({viewport: 'tablet', takes: buildTakes(1200)});
    await advanceTime(INITIAL_SCROLL_MS);
    renderDetails.mockClear();
    await fillField('Note', 'G');
    expect(renderDetails.mock.calls.map(([{take}]) => take.take)).toEqual([
      1200,
    ]);
  });
});
