import {getTimecodeAt} from '../../../../domain/runningTimecode';
import useClockValue from '../../../../hooks/useClockValue';
import useManualClock from '../../../../hooks/useManualClock';
import Button from '../../../common/Button';

/**
 * A button that gives `take` a start timecode from the clock set by hand: its
 * reading when the take was logged, or now if the clock was set after that.
 */
export default function ManualClockOffer({take, frameRate, onSelect}) {
  const manualClock = useManualClock();
  const loggedAtMs = Date.parse(take.createdAt);
  const wasSetAfterTake =
    manualClock !== null && manualClock.timestampMs > loggedAtMs;
  const timecode = useClockValue(
    nowMs =>
      manualClock &&
      getTimecodeAt(
        manualClock,
        wasSetAfterTake ? nowMs : loggedAtMs,
        frameRate,
      ),
    {resolution: 'frame', isEnabled: wasSetAfterTake},
  );

  return (
    timecode && (
      <Button
        label="Use hand-set clock"
        accessibilityLabel="Use hand-set clock"
        detail={`${timecode} ${wasSetAfterTake ? 'now' : 'when logged'}`}
        icon="timer-edit-outline"
        variant="accent"
        onPress={() => onSelect(timecode)}
      />
    )
  );
}
