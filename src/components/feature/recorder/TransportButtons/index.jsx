import {View} from 'react-native';
import {TRANSPORT} from '../../../../constants/recorder';
import Icon from '../../../common/Icon';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import styles from './style';

function TransportButton({
  label,
  icon,
  iconColor,
  diameter,
  discStyle,
  ...touchableProps
}) {
  return (
    <Touchable label={label} style={styles.button} {...touchableProps}>
      <View
        style={[styles.disc, {width: diameter, height: diameter}, discStyle]}>
        <Icon name={icon} size={34} color={iconColor} />
      </View>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

/** Play, Record and Stop. `onCommand` receives the recorder command. */
export default function TransportButtons({transport, isCompact, onCommand}) {
  const isRecording = transport === TRANSPORT.recording;
  const diameter = isCompact ? 56 : 64;
  return (
    <View style={styles.row}>
      <TransportButton
        label="Play"
        icon="play"
        diameter={diameter}
        discStyle={transport === TRANSPORT.playing && styles.playing}
        isDisabled={isRecording}
        onPress={() => onCommand({type: 'play'})}
      />
      <TransportButton
        label="Record"
        icon="record"
        iconColor={isRecording ? 'text' : 'recordLine'}
        diameter={isCompact ? 64 : 88}
        discStyle={[styles.record, isRecording && styles.recording]}
        onPress={() => onCommand({type: 'record'})}
      />
      <TransportButton
        label="Stop"
        icon="stop"
        diameter={diameter}
        onPress={() => onCommand({type: 'stop'})}
      />
    </View>
  );
}
