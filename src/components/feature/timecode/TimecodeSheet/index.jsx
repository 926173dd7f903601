import {formatFrameRate} from '../../../../domain/frameRates';
import {getTimecodeError} from '../../../../domain/timecode';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import {TIMECODE_INPUT_PROPS} from '../../../common/TimecodeField';
import styles from './style';

/** `onSubmit` receives a timecode that is valid at `frameRate`. */
export default function TimecodeSheet({
  isMaster,
  frameRate,
  onSubmit,
  ...sheetProps
}) {
  return (
    <FormSheet
      title="Edit timecode"
      subtitle={
        isMaster
          ? 'Sets the master unit. Jammed devices follow it.'
          : 'Sets the app’s own clock, and no device.'
      }
      submitLabel="Set timecode"
      defaultValues={{timecode: ''}}
      onSubmit={({timecode}) => onSubmit(timecode)}
      {...sheetProps}>
      <FormTextField
        {...TIMECODE_INPUT_PROPS}
        name="timecode"
        label="New timecode"
        labelDetail={formatFrameRate(frameRate)}
        autoFocus
        getError={text => getTimecodeError(text, frameRate)}
        style={styles.input}
      />
    </FormSheet>
  );
}
