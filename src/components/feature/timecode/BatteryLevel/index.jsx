import {View} from 'react-native';
import {formatBattery, isBatteryLow} from '../../../../domain/timecodeDevices';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import styles from './style';

function getIconName(battery) {
  if (battery === null) {
    return 'power-plug';
  }
  if (isBatteryLow(battery)) {
    return 'battery-alert-variant-outline';
  }
  const roundedPercent = Math.round(battery / 10) * 10;
  return roundedPercent === 100 ? 'battery' : `battery-${roundedPercent}`;
}

/** `battery` is a percentage, or null for external power. */
export default function BatteryLevel({battery}) {
  const isLow = isBatteryLow(battery);
  const color = isLow ? 'error' : 'textSecondary';
  return (
    <View style={styles.level}>
      <Icon name={getIconName(battery)} size={15} color={color} />
      <Text variant={isLow ? 'captionStrong' : 'caption'} color={color}>
        {formatBattery(battery)}
      </Text>
    </View>
  );
}
