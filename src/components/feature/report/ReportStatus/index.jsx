import {useSelector} from 'react-redux';
import {selectReportByDayId} from '../../../../stores/slices/reports/selectors';
import StatusLine from '../../../common/StatusLine';

const OUTDATED_STATUS = {
  label: 'Report outdated',
  dotColor: 'warning',
  color: 'warning',
};

const STATUS_BY_UPLOAD_STATE = {
  none: {
    label: 'Report up to date',
    dotColor: 'success',
    color: 'textSecondary',
  },
  uploading: {label: 'Report uploading', dotColor: 'info', color: 'info'},
  uploaded: {
    label: 'Report delivered',
    dotColor: 'success',
    color: 'successText',
  },
  failed: {label: 'Upload failed', dotColor: 'error', color: 'error'},
};

function getStatusProps({isOutdated, uploadState, hasEarlierUpload}) {
  if (isOutdated) {
    return OUTDATED_STATUS;
  }
  if (uploadState === 'none' && hasEarlierUpload) {
    return {...OUTDATED_STATUS, label: 'Upload outdated'};
  }
  return STATUS_BY_UPLOAD_STATE[uploadState];
}

/** The state of a day's report in one line. Renders nothing before the first report. */
export default function ReportStatus({dayId}) {
  const report = useSelector(state => selectReportByDayId(state, dayId));
  return report ? (
    <StatusLine variant="caption" {...getStatusProps(report)} />
  ) : null;
}
