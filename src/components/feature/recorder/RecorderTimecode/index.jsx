import {TIMECODE_MODE} from '../../../../constants/recorder';
import {useRecorderTimecode} from '../../../../hooks/useRecorderSignals';
import RunningTimecode from '../../timecode/RunningTimecode';

/** The recorder's timecode display. The props go to Text. */
export default function RecorderTimecode(textProps) {
  const timecode = useRecorderTimecode();
  return (
    <RunningTimecode
      anchor={timecode}
      isRunning={timecode?.mode !== TIMECODE_MODE.held}
      {...textProps}
    />
  );
}
