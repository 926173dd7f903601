import {useState} from 'react';
import {View} from 'react-native';
import Banner from '../../../common/Banner';
import PdfViewer from '../../documents/PdfViewer';
import ReportInfoBar from '../ReportInfoBar';
import styles from './style';

/** `hasFailed` means that the last attempt to replace `report` failed. */
export default function StoredReport({report, hasFailed, onRegenerate}) {
  const [position, setPosition] = useState(null);
  return (
    <View style={styles.report}>
      <ReportInfoBar report={report} position={position} />
      {hasFailed && (
        <Banner
          tone="error"
          message="Couldn’t generate a new PDF. This is the previous one."
          action={{label: 'Retry', onPress: onRegenerate}}
        />
      )}
      {report.isOutdated && !hasFailed && (
        <Banner
          message="This PDF lacks recent edits."
          action={{label: 'Update', onPress: onRegenerate}}
        />
      )}
      <View style={styles.pages}>
        <PdfViewer
          filePath={report.filePath}
          recoveryHint="Your takes are safe."
          recoveryAction={{
            label: 'Generate again',
            variant: 'accent',
            onPress: onRegenerate,
          }}
          onPageChange={(page, pageCount) => setPosition({page, pageCount})}
        />
      </View>
    </View>
  );
}
