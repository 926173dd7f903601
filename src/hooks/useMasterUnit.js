import {useSyncExternalStore} from 'react';
import useServices from './useServices';
import useSettings from './useSettings';
import useToast from './useToast';

const FAILURE_VERBS = {refused: 'refused', unacknowledged: 'didn’t confirm'};

/** The state of the master link, and its commands. A command that fails shows a toast. */
export default function useMasterUnit() {
  const {masterLink} = useServices();
  const {settings, saveSettings} = useSettings();
  const showToast = useToast();
  const state = useSyncExternalStore(masterLink.subscribe, masterLink.getState);

  function reportFailure(result, subject) {
    if (result !== 'accepted') {
      showToast({
        tone: 'error',
        message: `The master unit ${FAILURE_VERBS[result]} ${subject}. Check the unit and try again.`,
      });
    }
  }

  async function setTimecode(anchor) {
    const result = await masterLink.setTc(anchor);
    reportFailure(result, 'the new timecode');
    if (result === 'accepted') {
      showToast({message: 'Timecode set on the master unit'});
    }
  }

  async function setJam(deviceId, isEnabled) {
    reportFailure(await masterLink.jam(deviceId, isEnabled), 'the jam change');
  }

  function connect(masterAddress) {
    if (masterAddress === settings.masterAddress) {
      masterLink.reconnect();
    } else {
      saveSettings({masterAddress});
    }
  }

  return {
    ...state,
    // `master` remains after the link is lost, with its last values.
    connectedMaster: state.status === 'connected' ? state.master : null,
    address: settings.masterAddress,
    connect,
    reconnect: masterLink.reconnect,
    disconnect: () => saveSettings({masterAddress: null}),
    setTimecode,
    setJam,
  };
}
