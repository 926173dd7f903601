import {useEffect, useMemo, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video from 'react-native-video';

// Progress events arrive every 250 ms during playback.
const PROGRESS_TIMEOUT_MS = 1000;

/** AVPlayer, which plays video on iOS, has no RTSP support. */
export const canPlayRtsp = () => Platform.OS === 'android';

/**
 * Android follows ExoPlayer's state. Its progress events are of no use: they
 * stop for a stream of unknown duration, such as live RTSP.
 */
function AndroidVideo({onPlayingChange, ...videoProps}) {
  const isAudioOnly = useRef(false);

  function handleLoad({naturalSize}) {
    isAudioOnly.current = naturalSize.width === 0;
    if (isAudioOnly.current) {
      onPlayingChange(false);
    }
  }

  function handleBuffer({isBuffering}) {
    if (isBuffering) {
      onPlayingChange(false);
    }
  }

  return (
    <Video
      {...videoProps}
      onLoad={handleLoad}
      onReadyForDisplay={() => onPlayingChange(!isAudioOnly.current)}
      onBuffer={handleBuffer}
      onIdle={() => onPlayingChange(false)}
    />
  );
}

/**
 * iOS follows the playback position, because `onReadyForDisplay` also fires
 * when the player stops being ready, and a stall need not empty the buffer.
 */
function IosVideo({onPlayingChange, ...videoProps}) {
  const hasFrame = useRef(false);
  const lastPosition = useRef(null);
  const progressTimer = useRef(undefined);
  useEffect(() => () => clearTimeout(progressTimer.current), []);

  function restartProgressTimeout() {
    onPlayingChange(true);
    clearTimeout(progressTimer.current);
    progressTimer.current = setTimeout(
      () => onPlayingChange(false),
      PROGRESS_TIMEOUT_MS,
    );
  }

  function handleReadyForDisplay() {
    if (!hasFrame.current) {
      hasFrame.current = true;
      restartProgressTimeout();
    }
  }

  function handleProgress({currentTime}) {
    if (hasFrame.current && currentTime !== lastPosition.current) {
      restartProgressTimeout();
    }
    lastPosition.current = currentTime;
  }

  return (
    <Video
      {...videoProps}
      onReadyForDisplay={handleReadyForDisplay}
      onProgress={handleProgress}
    />
  );
}

/**
 * Plays `uri`, muted, and fills its parent. `type` is 'rtsp' or 'm3u8'.
 * `onPlayingChange` receives whether frames are arriving, and can repeat a value.
 */
export default function VideoView({uri, type, onPlayingChange}) {
  const source = useMemo(() => ({uri, type}), [uri, type]);
  const PlatformVideo = Platform.OS === 'android' ? AndroidVideo : IosVideo;
  return (
    <PlatformVideo
      source={source}
      muted
      disableFocus
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onPlayingChange={onPlayingChange}
      onEnd={() => onPlayingChange(false)}
      onError={() => onPlayingChange(false)}
    />
  );
}
