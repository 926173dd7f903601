import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {METER_FLOOR_DB} from '../domain/levelMeters';
import useServices from './useServices';

const skipSubscription = () => () => {};

// A tab stays mounted while another one is shown.
function useSignalWhileFocused(subscribe, getValue) {
  return useSyncExternalStore(
    useIsFocused() ? subscribe : skipSubscription,
    getValue,
  );
}

/** The anchor of the recorder's timecode display with its `mode`, or null. */
export function useRecorderTimecode() {
  const {recorderLink} = useServices();
  return useSignalWhileFocused(
    recorderLink.onTimecode,
    recorderLink.getTimecode,
  );
}

/** `field` is 'levelDb' or 'peakDb'. A silent track causes no render. */
export function useMeterValue(trackIndex, field) {
  const {recorderLink} = useServices();
  return useSignalWhileFocused(recorderLink.onMeters, () => {
    const meter = recorderLink.getMeters()[trackIndex - 1];
    return meter ? Math.max(METER_FLOOR_DB, meter[field]) : METER_FLOOR_DB;
  });
}
