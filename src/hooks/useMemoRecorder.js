import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {MAX_MEMO_DURATION_MS} from '../constants/limits';
import {formatTakeLabel} from '../domain/formats';
import {getMeterPercent} from '../domain/levelMeters';
import {createFilePath} from '../domain/records';
import {selectActiveProject} from '../stores/slices/projects/selectors';
import useMemoSaver from './useMemoSaver';
import useMicrophonePermission from './useMicrophonePermission';
import useServices from './useServices';
import useToast from './useToast';

const LEVEL_HISTORY_LENGTH = 96;
const INITIAL_PROGRESS = {
  positionMs: 0,
  levels: new Array(LEVEL_HISTORY_LENGTH).fill(0),
};
const END_EXPLANATIONS = {
  stopped: '',
  limit: `Stopped at ${MAX_MEMO_DURATION_MS / 60_000} minutes. `,
  interrupted: 'The recording was interrupted. ',
};
const FAILURE_MESSAGE =
  'The memo couldn’t be recorded. End any call, check the free space, and try again.';

/** Records memos for `take`. `audioSession` is a `useAudioSession` result. */
export default function useMemoRecorder(take, audioSession) {
  const {fileStorage, memoRecorder} = useServices();
  const projectId = useSelector(selectActiveProject).id;
  const microphone = useMicrophonePermission();
  const saveMemo = useMemoSaver();
  const showToast = useToast();
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [kind, setKind] = useState('comment');
  // `{kind, isStoppedByUser}` from the tap until the memo is saved, otherwise null.
  const pendingMemo = useRef(null);

  function changeKind(nextKind) {
    setKind(nextKind);
    if (pendingMemo.current) {
      pendingMemo.current.kind = nextKind;
    }
  }

  function handleProgress({positionMs, levelDb}) {
    setProgress(({levels}) => ({
      positionMs,
      levels: [...levels.slice(1), getMeterPercent(levelDb)],
    }));
  }

  async function recordFile(filePath) {
    const signal = audioSession.startSession();
    try {
      const path = await fileStorage.prepareFile(filePath);
      return await memoRecorder.recordFile({
        path,
        signal,
        onProgress: handleProgress,
      });
    } catch (error) {
      await fileStorage.deletePath(filePath);
      throw error;
    }
  }

  async function recordMemo() {
    const filePath = createFilePath(projectId, 'memos', 'm4a');
    const {durationMs, endReason} = await recordFile(filePath);
    if (durationMs === 0) {
      await fileStorage.deletePath(filePath);
      showToast({tone: 'info', message: 'That memo was too short to save.'});
      return;
    }
    const fields = {filePath, durationMs, kind: pendingMemo.current.kind};
    const isSaved = await saveMemo(take, fields);
    if (isSaved && !pendingMemo.current.isStoppedByUser) {
      showToast({
        message: `${END_EXPLANATIONS[endReason]}Memo saved to take ${formatTakeLabel(take)}.`,
      });
    }
  }

  async function startRecording() {
    if (pendingMemo.current) {
      return;
    }
    pendingMemo.current = {kind, isStoppedByUser: false};
    try {
      // The session starts after the prompt, which Android reports as entering the background.
      if (await microphone.requestPermission()) {
        setProgress(INITIAL_PROGRESS);
        setIsRecording(true);
        await recordMemo();
      }
    } catch {
      showToast({tone: 'error', message: FAILURE_MESSAGE});
    } finally {
      pendingMemo.current = null;
      setIsRecording(false);
    }
  }

  function stopRecording() {
    if (pendingMemo.current) {
      pendingMemo.current.isStoppedByUser = true;
      audioSession.stopSession();
    }
  }

  return {
    ...(isRecording ? progress : INITIAL_PROGRESS),
    isRecording,
    kind,
    microphone,
    changeKind,
    startRecording,
    stopRecording,
  };
}
