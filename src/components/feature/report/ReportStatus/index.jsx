import {useSelector} from 'react-redux';
import {selectReportByDayId} from '../../../../stores/slices/reports/selectors';
import StatusLine from '../../../common/StatusLine';

function getStatusProps({isOutdated, uploadState}) {
  if (isOutdated) {
    return {label: 'Report outdated', dotColor: 'warning', color: 'warning'};
  }
  return uploadState === 'uploaded'
    ? {label: 'Report delivered', dotColor: 'success', color: 'successText'}
    : {label: 'Report up to date', dotColor: 'success', color: 'textSecondary'};
}

/** The state of a day's report in one line. Renders nothing before the first report. */
export default function ReportStatus({dayId}) {
  const report = useSelector(state => selectReportByDayId(state, dayId));
  return report ? (
    <StatusLine variant="caption" {...getStatusProps(report)} />
  ) : null;
}
