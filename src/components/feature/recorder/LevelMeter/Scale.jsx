import {View} from 'react-native';
import {getMeterPercent} from '../../../../domain/levelMeters';
import Text from '../../../common/Text';
import styles from './style';

const HORIZONTAL_MARKS_DB = [-60, -40, -20, 0];
const VERTICAL_MARKS_DB = [-60, -50, -40, -30, -20, -12, -6, 0];

/** The dBFS labels of the meters beside it. */
export default function Scale({isVertical = false}) {
  const marksDb = isVertical ? VERTICAL_MARKS_DB : HORIZONTAL_MARKS_DB;
  const originEdge = isVertical ? 'bottom' : 'left';
  return (
    <View aria-hidden style={styles.scale}>
      {marksDb.map(markDb => (
        <Text
          key={markDb}
          variant="monoSmall"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[
            isVertical ? styles.verticalMark : styles.horizontalMark,
            {[originEdge]: `${getMeterPercent(markDb)}%`},
          ]}>
          {markDb}
        </Text>
      ))}
    </View>
  );
}
