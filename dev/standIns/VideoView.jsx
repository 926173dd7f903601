import {useEffect, useRef, useSyncExternalStore} from 'react';
import {parseNetworkAddress} from '../../src/domain/networkAddress';
import {createEmitter} from '../../src/services/emitter';
import {ENCODER_ANNOUNCEMENTS} from '../../test/fakes/timecodeNetwork';

// Served from dev/public/.
const STREAM_PATH = '/stream/index.m3u8';
const VIDEO_STYLE = {position: 'absolute', width: '100%', height: '100%'};

function isSimulatedEncoder(uri) {
  const {host} = parseNetworkAddress(uri);
  return ENCODER_ANNOUNCEMENTS.some(encoder => encoder.host === host);
}

function SampleStream({isStalled, onPlayingChange}) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    const hlsPromise = import('hls.js/light').then(({default: Hls}) => {
      const hls = new Hls();
      hls.loadSource(STREAM_PATH);
      hls.attachMedia(video);
      return hls;
    });
    return () => {
      hlsPromise.then(hls => hls.destroy());
    };
  }, []);

  useEffect(() => {
    const video = videoRef.current;
    if (isStalled) {
      video.pause();
    } else {
      // Loading a source rejects a pending play(); `autoPlay` then starts playback.
      video.play().catch(() => {});
    }
  }, [isStalled]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay={!isStalled}
      loop
      muted
      playsInline
      style={VIDEO_STYLE}
      onPlaying={() => onPlayingChange(true)}
      onPause={() => onPlayingChange(false)}
      onError={() => onPlayingChange(false)}
    />
  );
}

/**
 * The returned VideoView never requests its `uri`. The address of a simulated
 * encoder plays the sample stream, and any other address stays without a frame.
 */
export function createPreviewVideoView({faults}) {
  const emitter = createEmitter();
  let isFaultOn = false;
  faults.registerFault('streamStalled', 'Video stream stalled', isOn => {
    isFaultOn = isOn;
    emitter.emit();
  });

  return function VideoView({uri, onPlayingChange}) {
    const isStalled = useSyncExternalStore(emitter.subscribe, () => isFaultOn);
    return (
      isSimulatedEncoder(uri) && (
        <SampleStream isStalled={isStalled} onPlayingChange={onPlayingChange} />
      )
    );
  };
}
