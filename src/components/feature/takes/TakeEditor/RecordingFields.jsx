import {formatDuration} from '../../../../domain/formats';
import {
  getDurationSeconds,
  isEndBeforeStart,
} from '../../../../domain/timecode';
import Banner from '../../../common/Banner';
import Columns from '../../../common/Columns';
import TextField from '../../../common/TextField';
import TimecodeField from '../../../common/TimecodeField';
import ManualClockOffer from '../../timecode/ManualClockOffer';

/** Start and end timecode, and the file name. */
export default function RecordingFields({take, frameRate, onSave}) {
  const durationSeconds = getDurationSeconds(
    take.startTc,
    take.endTc,
    frameRate,
  );
  return (
    <>
      <Columns>
        <TimecodeField
          label="Start TC"
          value={take.startTc}
          frameRate={frameRate}
          onSave={startTc => onSave({startTc})}
        />
        <TimecodeField
          label="End TC"
          labelDetail={
            durationSeconds !== null && formatDuration(durationSeconds)
          }
          value={take.endTc ?? ''}
          frameRate={frameRate}
          onSave={endTc => onSave({endTc: endTc || null})}
        />
      </Columns>
      {isEndBeforeStart(take, frameRate) && (
        <Banner message="The end timecode is before the start. Check both." />
      )}
      {take.startTc === '' && (
        <ManualClockOffer
          take={take}
          frameRate={frameRate}
          onSelect={startTc => onSave({startTc})}
        />
      )}
      <TextField
        label="File name"
        variant="mono"
        autoCapitalize="characters"
        value={take.fileName}
        onChangeText={fileName => onSave({fileName})}
      />
    </>
  );
}
