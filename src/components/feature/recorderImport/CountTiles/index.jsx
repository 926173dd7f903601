import {View} from 'react-native';
import {formatNumber} from '../../../../domain/formats';
import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

/** Each tile is `{label, count, icon, color}`. */
export default function CountTiles({tiles, style}) {
  return (
    <View style={[styles.tiles, style]}>
      {tiles.map(({label, count, icon, color}) => (
        <Card key={label} style={styles.tile}>
          <View accessible style={styles.content}>
            <View style={styles.figure}>
              <Text
                variant="figure"
                color={count > 0 ? 'text' : 'textSecondary'}>
                {formatNumber(count)}
              </Text>
              <Icon
                name={icon}
                size={18}
                color={count > 0 ? color : 'iconInactive'}
              />
            </View>
            <Text variant="overline" color="textSecondary" numberOfLines={1}>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
