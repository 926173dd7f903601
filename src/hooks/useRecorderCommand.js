import {COMMAND_RESULT} from '../constants/recorder';
import useServices from './useServices';
import useToast from './useToast';

const FAILURE_TOASTS = {
  [COMMAND_RESULT.dropped]: {tone: 'error', message: 'Recorder disconnected'},
  [COMMAND_RESULT.lockedWhileRecording]: {
    tone: 'info',
    message: 'Locked while recording. Stop first.',
  },
};

/** Returns a function that sends a command, and tells the user if it was not delivered. */
export default function useRecorderCommand() {
  const {recorderLink} = useServices();
  const showToast = useToast();

  return async function sendCommand(command) {
    const result = await recorderLink.send(command);
    if (result !== COMMAND_RESULT.sent) {
      showToast(FAILURE_TOASTS[result]);
    }
  };
}
