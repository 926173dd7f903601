import {View} from 'react-native';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

export default function SkippedFileRow({name, reason}) {
  return (
    <View accessible style={styles.row}>
      <Icon name="file-alert-outline" color="warning" />
      <View style={styles.labels}>
        <Text variant="monoSmall" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={4}>
          {reason}
        </Text>
      </View>
    </View>
  );
}
