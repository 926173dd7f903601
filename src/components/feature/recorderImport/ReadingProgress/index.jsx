import {View} from 'react-native';
import {formatCount, formatNumber} from '../../../../domain/formats';
import EmptyState from '../../../common/EmptyState';
import ProgressBar from '../../../common/ProgressBar';
import Text from '../../../common/Text';
import styles from './style';

export default function ReadingProgress({
  fileCount,
  readFileCount,
  fileName,
  onCancel,
}) {
  return (
    <EmptyState
      isLoading
      title={`Reading ${formatCount(fileCount, 'file')}`}
      message="Keep the card or drive connected."
      secondaryAction={{label: 'Cancel', onPress: onCancel}}>
      <View style={styles.progress}>
        <ProgressBar label="Files read" progress={readFileCount / fileCount} />
        <View style={styles.labels}>
          <Text
            variant="monoSmall"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fileName}>
            {fileName}
          </Text>
          <Text variant="captionStrong">
            {`${formatNumber(readFileCount)} of ${formatNumber(fileCount)}`}
          </Text>
        </View>
      </View>
    </EmptyState>
  );
}
