import {useSelector} from 'react-redux';
import {createAnchor, createTimeOfDayAnchor} from '../domain/runningTimecode';
import {selectIsRecording} from '../stores/slices/recorder/selectors';
import useDisclosure from './useDisclosure';
import useSettings from './useSettings';

/**
 * Edit timecode and Set from clock. They set the connected master at its own
 * rate, or else the manual clock at `projectFrameRate`. Both ask for
 * confirmation while the recorder is rolling.
 */
export default function useTimecodeChange(masterUnit, projectFrameRate) {
  const isRecording = useSelector(selectIsRecording);
  const {saveSettings} = useSettings();
  const sheet = useDisclosure();
  const dialog = useDisclosure();

  const {connectedMaster} = masterUnit;
  const currentTarget = {
    isMaster: connectedMaster !== null,
    frameRate: connectedMaster?.frameRate ?? projectFrameRate,
  };
  // An open sheet keeps its target when the master connects or is lost meanwhile.
  const sheetTarget = sheet.subject ?? currentTarget;

  /** Without `text`, sets the time of day. */
  function applyChange({isMaster, frameRate, text}) {
    const anchor = text
      ? createAnchor(text, frameRate, Date.now())
      : createTimeOfDayAnchor(frameRate, Date.now());
    if (isMaster) {
      masterUnit.setTimecode(anchor);
    } else {
      saveSettings({manualClock: anchor});
    }
  }
  const requestChange = isRecording ? dialog.openWith : applyChange;

  return {
    openSheet: () => sheet.openWith(currentTarget),
    setFromClock: () => requestChange(currentTarget),
    sheetProps: {
      ...sheetTarget,
      isVisible: sheet.isVisible,
      onSubmit: text => requestChange({...sheetTarget, text}),
      onClose: sheet.close,
    },
    dialogProps: {
      isVisible: dialog.isVisible,
      onConfirm: () => applyChange(dialog.subject),
      onClose: dialog.close,
    },
  };
}
