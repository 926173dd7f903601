import {View} from 'react-native';
import useIsScreenActive from '../../../../hooks/useIsScreenActive';
import useServices from '../../../../hooks/useServices';
import IconButton from '../../../common/IconButton';
import {getNetworkDeniedProps} from '../networkDeniedProps';
import PlayerMessage from './PlayerMessage';
import StreamPicture from './StreamPicture';
import styles from './style';

function PlayerContent({encoder, onEnterAddress}) {
  const {stream} = encoder;
  const {permissions} = useServices();
  const isScreenActive = useIsScreenActive();

  if (!encoder.canPlay(stream)) {
    return (
      <PlayerMessage
        icon="video-off-outline"
        title="iPhone and iPad can’t play RTSP"
        message="Turn on HLS in the encoder and use its address, which ends in .m3u8."
        action={{label: 'Change address', onPress: onEnterAddress}}
      />
    );
  }
  if (encoder.isNetworkDenied) {
    return <PlayerMessage {...getNetworkDeniedProps(permissions)} />;
  }
  // On iOS a mounted player takes over the audio session, which breaks memo recording.
  return isScreenActive && <StreamPicture key={stream.uri} stream={stream} />;
}

/** The picture of `encoder`, a `useEncoder` result with a stream, or the reason why there is none. */
export default function LivePlayer({
  encoder,
  isFullScreen,
  style,
  onToggleFullScreen,
  onEnterAddress,
}) {
  return (
    <View style={[styles.player, !isFullScreen && styles.framed, style]}>
      <PlayerContent encoder={encoder} onEnterAddress={onEnterAddress} />
      <IconButton
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        label={isFullScreen ? 'Exit full screen' : 'Full screen'}
        style={styles.fullScreenButton}
        onPress={onToggleFullScreen}
      />
    </View>
  );
}
