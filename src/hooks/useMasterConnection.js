import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../stores/slices/settings/selectors';
import useAppStateChange from './useAppStateChange';
import useServices from './useServices';

/** Keeps the link connected to the remembered master unit while the caller is mounted. */
export default function useMasterConnection() {
  const {masterLink} = useServices();
  const address = useSelector(state => selectSettings(state).masterAddress);

  useEffect(() => {
    if (address) {
      masterLink.connect(address);
      return masterLink.disconnect;
    }
  }, [address, masterLink]);

  // The system can close a socket in the background without notice.
  useAppStateChange(appState => {
    if (appState === 'active') {
      masterLink.reconnect();
    }
  });
}
