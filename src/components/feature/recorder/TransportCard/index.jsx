import {View} from 'react-native';
import {TIMECODE_MODE, TRANSPORT} from '../../../../constants/recorder';
import {formatDuration, joinDetails} from '../../../../domain/formats';
import {formatFrameRate} from '../../../../domain/frameRates';
import {getElapsedSeconds} from '../../../../domain/recordings';
import {formatSampleRate} from '../../../../domain/sampleRates';
import {useRecorderTimecode} from '../../../../hooks/useRecorderSignals';
import Badge from '../../../common/Badge';
import Card from '../../../common/Card';
import Text from '../../../common/Text';
import RecorderTimecode from '../RecorderTimecode';
import styles from './style';

const BADGES = {
  [TRANSPORT.stopped]: {label: 'Stopped', icon: 'stop'},
  [TRANSPORT.playing]: {label: 'Playing', icon: 'play', tone: 'success'},
  reconnecting: {
    label: 'Reconnecting',
    icon: 'bluetooth-connect',
    tone: 'accent',
  },
};

function RecordingBadge({recording}) {
  const timecode = useRecorderTimecode();
  const label =
    timecode?.mode === TIMECODE_MODE.running
      ? `Recording ${formatDuration(getElapsedSeconds(recording, timecode.frameIndex))}`
      : 'Recording';
  return <Badge tone="record" icon="record" label={label} />;
}

/** The recorder's transport state, rates, timecode and file name. */
export default function TransportCard({recorder, isReconnecting, isLarge}) {
  const displayState = isReconnecting ? 'reconnecting' : recorder.transport;
  return (
    <Card isPadded style={[!isLarge && styles.compact, styles[displayState]]}>
      <View style={styles.heading}>
        {displayState === TRANSPORT.recording ? (
          <RecordingBadge recording={recorder.recording} />
        ) : (
          <Badge {...BADGES[displayState]} />
        )}
        <Text variant={isLarge ? 'small' : 'caption'} color="textSecondary">
          {joinDetails(
            formatFrameRate(recorder.frameRate),
            formatSampleRate(recorder.sampleRate),
          )}
        </Text>
      </View>
      <RecorderTimecode
        isCentered
        color={isReconnecting ? 'textSecondary' : 'text'}
        style={isLarge && styles.largeTimecode}
      />
      <Text
        variant="mono"
        color="textSecondary"
        isCentered
        numberOfLines={1}
        ellipsizeMode="middle"
        style={!isLarge && styles.compactFileName}>
        {recorder.fileName || 'No file yet'}
      </Text>
    </Card>
  );
}
