import {MAX_FONT_SCALE} from '../../../../constants/theme';
import {getTimecodeAt} from '../../../../domain/runningTimecode';
import {NO_TIMECODE} from '../../../../domain/timecode';
import useClockValue from '../../../../hooks/useClockValue';
import Text from '../../../common/Text';

/**
 * Draws the timecode of `anchor`, or dashes when it is null. With `isRunning`
 * false it holds the anchor's own frame. Other props go to Text.
 */
export default function RunningTimecode({
  anchor,
  isRunning = true,
  variant = 'monoDisplay',
  ...textProps
}) {
  const text = useClockValue(
    nowMs =>
      anchor
        ? getTimecodeAt(anchor, isRunning ? nowMs : anchor.timestampMs)
        : NO_TIMECODE,
    {resolution: 'frame', isEnabled: isRunning && Boolean(anchor)},
  );
  return (
    <Text
      role="timer"
      variant={variant}
      numberOfLines={1}
      // The display size already fills the width of a small phone.
      maxFontSizeMultiplier={variant === 'monoDisplay' ? 1 : MAX_FONT_SCALE}
      {...textProps}>
      {text}
    </Text>
  );
}
