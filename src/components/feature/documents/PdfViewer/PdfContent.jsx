import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import usePdfViewer from '../../../../hooks/usePdfViewer';
import useServices from '../../../../hooks/useServices';
import EmptyState from '../../../common/EmptyState';
import Spinner from '../../../common/Spinner';
import PasswordForm from './PasswordForm';
import styles from './style';

const FAILURES = {
  damaged: {
    icon: 'file-alert-outline',
    title: 'This PDF is damaged',
    cause: 'Its pages can’t be read.',
  },
  missing: {
    icon: 'file-question-outline',
    title: 'This PDF is missing',
    cause: 'Its file is no longer on this device.',
  },
};

export default function PdfContent({
  ref,
  filePath,
  initialPage = 1,
  isPaged = false,
  recoveryHint = '',
  recoveryAction,
  onPageChange,
}) {
  const {PdfView} = useServices();
  const {status, password, viewProps, goToPage, submitPassword} = usePdfViewer({
    filePath,
    initialPage,
    onPageChange,
  });
  useImperativeHandle(ref, () => ({goToPage}));

  if (status === 'locked') {
    return (
      <PasswordForm rejectedPassword={password} onSubmit={submitPassword} />
    );
  }
  if (status in FAILURES) {
    const {icon, title, cause} = FAILURES[status];
    return (
      <EmptyState
        icon={icon}
        title={title}
        message={`${cause}\n${recoveryHint}`.trim()}
        action={recoveryAction}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <PdfView key={String(isPaged)} isPaged={isPaged} {...viewProps} />
      {status === 'loading' && (
        <View style={styles.loading}>
          <Spinner size="large" label="Opening the PDF" />
        </View>
      )}
    </View>
  );
}
