import {useDispatch, useSelector} from 'react-redux';
import {formatDayLabel} from '../../../../domain/calendarDate';
import {formatCount} from '../../../../domain/formats';
import {DAY_FULL_MESSAGE} from '../../../../hooks/useTakeLogging';
import {selectProjectById} from '../../../../stores/slices/projects/selectors';
import {dismissNotice, NOTICE} from '../../../../stores/slices/recorder';
import {selectNewestNotice} from '../../../../stores/slices/recorder/selectors';
import {selectSettings} from '../../../../stores/slices/settings/selectors';
import Banner from '../../../common/Banner';
import styles from './style';

const MESSAGE_FORMATTERS = {
  [NOTICE.linkLost]: () =>
    'Recorder disconnected, so recordings may have been missed.',
  [NOTICE.bridgeRestarted]: () =>
    'The bridge restarted, so recordings may have been missed.',
  [NOTICE.missedRecordings]: ({recordingCount}) =>
    `Missed ${formatCount(recordingCount, 'recording')} while disconnected. Check the log against the recorder.`,
  [NOTICE.loggedOnDay]: ({dayName}) =>
    `Recordings are being logged on ${dayName}.`,
  [NOTICE.addedDay]: ({dayName}) => `Added ${dayName} for today’s recordings.`,
  [NOTICE.noProject]: () =>
    'A recording wasn’t logged, because no project was open.',
  [NOTICE.dayFull]: () => `A recording wasn’t logged. ${DAY_FULL_MESSAGE}`,
};

function selectDayName(state, day) {
  const project = selectProjectById(state, day.projectId);
  return project && project.id !== selectSettings(state).activeProjectId
    ? `${formatDayLabel(day)} of ${project.name}`
    : formatDayLabel(day);
}

/** The notices of automatic logging, one at a time. Each stays until it is dismissed. */
export default function RecorderNotices() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNewestNotice);
  const dayName = useSelector(
    state => notice?.day && selectDayName(state, notice.day),
  );
  if (!notice) {
    return null;
  }
  return (
    <Banner
      tone={notice.day ? 'info' : 'warning'}
      message={MESSAGE_FORMATTERS[notice.kind]({...notice, dayName})}
      action={{
        label: 'Dismiss',
        onPress: () => dispatch(dismissNotice(notice.kind)),
      }}
      style={styles.banner}
    />
  );
}
