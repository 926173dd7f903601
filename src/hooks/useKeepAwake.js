import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../stores/slices/settings/selectors';
import useServices from './useServices';

/** Keeps the screen awake while the caller is mounted, unless the user turned that off. */
export default function useKeepAwake() {
  const {wakeLock} = useServices();
  const isEnabled = useSelector(
    state => selectSettings(state).isKeepAwakeEnabled,
  );

  useEffect(() => {
    if (isEnabled) {
      wakeLock.acquireLock();
      return () => wakeLock.releaseLock();
    }
  }, [isEnabled, wakeLock]);
}
