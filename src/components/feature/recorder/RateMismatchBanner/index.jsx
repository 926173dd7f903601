import {useSelector} from 'react-redux';
import {TRANSPORT} from '../../../../constants/recorder';
import {joinDetails} from '../../../../domain/formats';
import {formatFrameRate} from '../../../../domain/frameRates';
import {formatSampleRate} from '../../../../domain/sampleRates';
import useRecorderCommand from '../../../../hooks/useRecorderCommand';
import {selectActiveProject} from '../../../../stores/slices/projects/selectors';
import Banner from '../../../common/Banner';

// A key is a field of the recorder and of the project, and the type of its command.
const RATE_FORMATTERS = {
  frameRate: formatFrameRate,
  sampleRate: formatSampleRate,
};

/** Shown while the recorder's rates differ from the project's. */
export default function RateMismatchBanner({recorder}) {
  const project = useSelector(selectActiveProject);
  const sendCommand = useRecorderCommand();
  const fields = Object.keys(RATE_FORMATTERS).filter(
    field => recorder[field] !== project[field],
  );
  if (fields.length === 0) {
    return null;
  }

  const formatRates = source =>
    joinDetails(...fields.map(field => RATE_FORMATTERS[field](source[field])));
  const matchProject = () =>
    fields.forEach(field => sendCommand({type: field, value: project[field]}));

  return (
    <Banner
      message={`The recorder is at ${formatRates(recorder)}, the project at ${formatRates(project)}.`}
      action={
        recorder.transport !== TRANSPORT.recording && {
          label: 'Set recorder',
          onPress: matchProject,
        }
      }
    />
  );
}
