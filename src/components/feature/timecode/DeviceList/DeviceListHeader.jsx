import {View} from 'react-native';
import {formatCount} from '../../../../domain/formats';
import {summarizeDevices} from '../../../../domain/timecodeDevices';
import useClockValue from '../../../../hooks/useClockValue';
import Button from '../../../common/Button';
import IconButton from '../../../common/IconButton';
import Text from '../../../common/Text';
import styles from './style';

export default function DeviceListHeader({
  devices,
  frameRate,
  isConnected,
  onJamAll,
  onOpenMenu,
}) {
  const summary = useClockValue(nowMs =>
    summarizeDevices(devices, frameRate, nowMs),
  );
  return (
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong">
          {formatCount(devices.length, 'device')}
        </Text>
        {devices.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        )}
      </View>
      <Button
        label="Jam all"
        icon="sync"
        variant="accent"
        isCompact
        isDisabled={!isConnected || devices.length === 0}
        onPress={onJamAll}
      />
      <IconButton
        icon="dots-vertical"
        label="Master unit options"
        onPress={onOpenMenu}
      />
    </View>
  );
}
