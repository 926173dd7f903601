import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  checkMicrophonePermission,
  requestMicrophonePermission,
} from '../stores/slices/settings/microphoneThunks';
import {selectSettings} from '../stores/slices/settings/selectors';
import useAppStateChange from './useAppStateChange';
import useServices from './useServices';

/** Checks the permission on mount and on return to the foreground, without a prompt. */
export default function useMicrophonePermission() {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  const isDenied = useSelector(
    state => selectSettings(state).isMicrophoneDenied,
  );

  useEffect(() => {
    dispatch(checkMicrophonePermission());
  }, [dispatch]);

  useAppStateChange(appState => {
    if (appState === 'active') {
      dispatch(checkMicrophonePermission());
    }
  });

  return {
    isDenied,
    requestPermission: () => dispatch(requestMicrophonePermission()),
    openSettings: permissions.openSettings,
  };
}
