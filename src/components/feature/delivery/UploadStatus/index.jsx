import Banner from '../../../common/Banner';
import UploadedCard from './UploadedCard';
import UploadProgress from './UploadProgress';

/** The state of a day's upload. `delivery` is the result of `useReportDelivery`. */
export default function UploadStatus({delivery}) {
  const {report, progress, isUploading, startUpload, shareLink} = delivery;

  if (isUploading) {
    return <UploadProgress progress={progress} />;
  }
  if (report?.isSignInNeeded) {
    return (
      <Banner
        icon="cloud-lock-outline"
        message={report.error}
        action={{label: 'Sign in', onPress: startUpload}}
      />
    );
  }
  if (report?.uploadState === 'failed') {
    return (
      <Banner
        tone="error"
        icon="cloud-off-outline"
        message={report.error}
        action={{label: 'Retry', onPress: startUpload}}
      />
    );
  }
  if (report?.uploadState === 'uploaded' && !report.isOutdated) {
    return <UploadedCard report={report} onShareLink={shareLink} />;
  }
  return null;
}
