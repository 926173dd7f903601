import {View} from 'react-native';
import useServices from '../../../../hooks/useServices';
import useStreamStatus from '../../../../hooks/useStreamStatus';
import Badge from '../../../common/Badge';
import PlayerMessage from './PlayerMessage';
import styles from './style';

/** Plays `stream` from the moment it mounts, and shows the connection status over it. */
export default function StreamPicture({stream}) {
  const {VideoView} = useServices();
  const {status, handlePlayingChange, retryStream} = useStreamStatus();

  if (status === 'unreachable') {
    return (
      <PlayerMessage
        icon="video-off-outline"
        title="Encoder not reachable"
        message="Check that it is streaming and that you are on its Wi-Fi."
        action={{label: 'Retry', onPress: retryStream}}
      />
    );
  }
  return (
    <>
      <VideoView
        uri={stream.uri}
        type={stream.type}
        onPlayingChange={handlePlayingChange}
      />
      {status === 'connecting' && (
        <PlayerMessage
          title="Connecting…"
          message="Waiting for the first frame."
        />
      )}
      {status === 'stalled' && (
        <PlayerMessage
          title="Picture frozen"
          message="Waiting for the encoder."
        />
      )}
      {status === 'live' && (
        <View style={styles.liveBadge}>
          <Badge label="Live" icon="circle" tone="success" />
        </View>
      )}
    </>
  );
}
