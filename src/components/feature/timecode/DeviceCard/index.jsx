import {View} from 'react-native';
import {formatFrameRate} from '../../../../domain/frameRates';
import {
  formatBattery,
  formatLastSeen,
  formatOffset,
  isBatteryLow,
  isDeviceStale,
} from '../../../../domain/timecodeDevices';
import useClockValue from '../../../../hooks/useClockValue';
import Badge from '../../../common/Badge';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import BatteryLevel from '../BatteryLevel';
import RunningTimecode from '../RunningTimecode';
import styles from './style';

const STALE_BADGE = {label: 'No signal', tone: 'neutral'};
const JAM_BADGES = {
  off: {label: 'Jam off', tone: 'info'},
  jamming: {label: 'Jamming', tone: 'accent'},
  locked: {label: 'Locked', tone: 'success'},
};

/** One device of the timecode network. `frameRate` is the project's. */
export default function DeviceCard({device, frameRate, onPress}) {
  const isStale = useClockValue(nowMs => isDeviceStale(device, nowMs), {
    resolution: 'frame',
  });
  const lastSeenText = useClockValue(nowMs => formatLastSeen(device, nowMs));
  const badge = isStale ? STALE_BADGE : JAM_BADGES[device.jamState];
  const color = isStale ? 'textPlaceholder' : 'text';
  const isRateWrong = !isStale && device.frameRate !== frameRate;
  const offsetText = isStale ? '' : formatOffset(device);
  const warning = isRateWrong ? 'Wrong frame rate' : offsetText;
  const label = [
    device.name,
    device.id,
    badge.label,
    warning,
    formatFrameRate(device.frameRate),
    `${isBatteryLow(device.battery) ? 'low battery' : 'battery'} ${formatBattery(device.battery)}`,
    lastSeenText,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      onPress={() => onPress(device)}
      style={[styles.card, isStale && styles.stale]}>
      <View style={styles.row}>
        <View style={styles.identity}>
          <Text
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            style={styles.shrinking}>
            {device.name}
          </Text>
          <Text
            variant="monoSmall"
            color="textSecondary"
            numberOfLines={1}
            style={styles.deviceId}>
            {device.id}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
      <View style={styles.row}>
        <RunningTimecode
          anchor={device.anchor}
          isRunning={!isStale}
          variant="mono"
          color={color}
          style={styles.timecode}
        />
        {Boolean(warning) && (
          <Text variant="captionStrong" color="warning" style={styles.filling}>
            {warning}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.filling}>
          <Text
            variant={isRateWrong ? 'captionStrong' : 'caption'}
            color={isRateWrong ? 'warning' : 'textSecondary'}>
            {formatFrameRate(device.frameRate)}
          </Text>
          {` · ${lastSeenText}`}
        </Text>
        <BatteryLevel battery={device.battery} />
      </View>
    </Touchable>
  );
}
