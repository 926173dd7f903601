import {View} from 'react-native';
import {formatFrameRate} from '../../../../domain/frameRates';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Columns from '../../../common/Columns';
import StatusLine from '../../../common/StatusLine';
import Text from '../../../common/Text';
import BatteryLevel from '../BatteryLevel';
import RunningTimecode from '../RunningTimecode';
import styles from './style';

function getSourceAppearance(master, manualClock) {
  if (master) {
    return {label: 'Master unit', dotColor: 'success', color: 'textAccent'};
  }
  return manualClock
    ? {label: 'Set by hand', dotColor: 'warning', color: 'text'}
    : {
        label: 'No timecode source',
        dotColor: 'iconInactive',
        color: 'textPlaceholder',
      };
}

/** The timecode of `master` or, when that is null, of `manualClock`, with the two ways to set it. */
export default function ClockCard({
  master,
  manualClock,
  isLarge,
  style,
  onEdit,
  onSetFromClock,
}) {
  const anchor = master?.anchor ?? manualClock;
  const {label, dotColor, color} = getSourceAppearance(master, manualClock);
  return (
    <Card isPadded style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.source}>
          <StatusLine label={label} dotColor={dotColor} />
        </View>
        {master && <BatteryLevel battery={master.battery} />}
        {anchor && (
          <Text variant="caption" color="textSecondary">
            {formatFrameRate(anchor.frameRate)}
          </Text>
        )}
      </View>
      <RunningTimecode
        anchor={anchor}
        color={color}
        isCentered
        style={isLarge && styles.largeTimecode}
      />
      <View style={styles.actions}>
        <Columns>
          <Button label="Edit timecode" isCompact onPress={onEdit} />
          <Button label="Set from clock" isCompact onPress={onSetFromClock} />
        </Columns>
      </View>
    </Card>
  );
}
