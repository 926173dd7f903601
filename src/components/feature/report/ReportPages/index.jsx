import {formatCount} from '../../../../domain/formats';
import useReportPreview from '../../../../hooks/useReportPreview';
import EmptyState from '../../../common/EmptyState';
import StoredReport from './StoredReport';

/** The PDF of a day that has takes, or the progress or failure of its generation. */
export default function ReportPages({dayId, takeCount}) {
  const {report, isPreparing, isGenerating, hasFailed, regenerateReport} =
    useReportPreview(dayId);

  if (isGenerating) {
    return (
      <EmptyState
        isLoading
        title="Generating the PDF"
        message={`Laying out ${formatCount(takeCount, 'take')} in timecode order.`}
      />
    );
  }
  if (isPreparing) {
    return null;
  }
  if (!report) {
    return (
      <EmptyState
        icon="file-alert-outline"
        title="Couldn’t generate the PDF"
        message="Your takes are safe. Check that this device has free space, then try again."
        action={{
          label: 'Retry',
          icon: 'refresh',
          variant: 'accent',
          onPress: regenerateReport,
        }}
      />
    );
  }
  return (
    <StoredReport
      key={report.id}
      report={report}
      hasFailed={hasFailed}
      onRegenerate={regenerateReport}
    />
  );
}
