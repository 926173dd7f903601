import {useEffect, useState} from 'react';

const FRAME_TIMEOUT_MS = 8000;

function getNextStatus(status, isPlaying) {
  if (status === 'unreachable') {
    return status;
  }
  if (isPlaying) {
    return 'live';
  }
  return status === 'live' ? 'stalled' : status;
}

/** `status` is 'connecting', 'live', 'stalled' or 'unreachable'. */
export default function useStreamStatus() {
  const [status, setStatus] = useState('connecting');
  const isWaitingForFrame = status === 'connecting' || status === 'stalled';

  useEffect(() => {
    if (isWaitingForFrame) {
      const timer = setTimeout(
        () => setStatus('unreachable'),
        FRAME_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isWaitingForFrame]);

  return {
    status,
    handlePlayingChange: isPlaying =>
      setStatus(currentStatus => getNextStatus(currentStatus, isPlaying)),
    retryStream: () => setStatus('connecting'),
  };
}
