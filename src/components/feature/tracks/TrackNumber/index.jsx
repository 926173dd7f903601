import {View} from 'react-native';
import Text from '../../../common/Text';
import styles from './style';

export default function TrackNumber({index}) {
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="monoSmall" color="textSecondary">
        {index}
      </Text>
    </View>
  );
}
