import {View} from 'react-native';
import Icon from '../../../common/Icon';
import ProgressBar from '../../../common/ProgressBar';
import Text from '../../../common/Text';
import styles from './style';

export default function UploadProgress({progress}) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon name="cloud-upload-outline" size={18} color="accent" />
        <Text variant="smallStrong" style={styles.labels}>
          Uploading…
        </Text>
        <Text variant="small" color="textSecondary">
          {`${Math.round(progress * 100)}%`}
        </Text>
      </View>
      <ProgressBar label="Upload" progress={progress} />
    </View>
  );
}
