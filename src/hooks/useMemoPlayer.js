import {useState} from 'react';
import useServices from './useServices';
import useToast from './useToast';

/** Plays one memo at a time. `audioSession` is a `useAudioSession` result. */
export default function useMemoPlayer(audioSession) {
  const {fileStorage, memoRecorder} = useServices();
  const showToast = useToast();
  // `{memoId, positionMs, signal}`. `signal` identifies the session, which a later one can replace.
  const [playback, setPlayback] = useState(null);

  async function showFailure(filePath) {
    const message = (await fileStorage.hasFile(filePath))
      ? 'This memo couldn’t be played. End any call and try again.'
      : 'This memo’s audio is no longer on this device.';
    showToast({tone: 'error', message});
  }

  async function playMemo({id: memoId, filePath}) {
    const signal = audioSession.startSession();
    const updateSession = nextPlayback =>
      setPlayback(current =>
        current?.signal === signal ? nextPlayback : current,
      );

    setPlayback({memoId, positionMs: 0, signal});
    try {
      await memoRecorder.playFile({
        path: fileStorage.getAbsolutePath(filePath),
        signal,
        onProgress: ({positionMs}) =>
          updateSession({memoId, positionMs, signal}),
      });
    } catch {
      await showFailure(filePath);
    } finally {
      updateSession(null);
    }
  }

  return {
    playingMemoId: playback?.memoId,
    positionMs: playback?.positionMs,
    playMemo,
    stopPlayback: audioSession.stopSession,
  };
}
