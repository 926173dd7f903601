import {useSelector} from 'react-redux';
import {getUnexpiredManualClock} from '../domain/manualClock';
import {selectSettings} from '../stores/slices/settings/selectors';
import useClockValue from './useClockValue';

/** Returns the anchor of the clock set by hand, or null when there is none or it has expired. */
export default function useManualClock() {
  const manualClock = useSelector(state => selectSettings(state).manualClock);
  return useClockValue(nowMs => getUnexpiredManualClock(manualClock, nowMs), {
    isEnabled: manualClock !== null,
  });
}
