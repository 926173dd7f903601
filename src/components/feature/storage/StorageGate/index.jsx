import {useDispatch} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ScreenBannerContext} from '../../../../context/ScreenBannerContext';
import useAppStateChange from '../../../../hooks/useAppStateChange';
import {flushStorage} from '../../../../stores/slices/storageStatus/thunks';
import StorageBanner from '../StorageBanner';
import LaunchScreen from './LaunchScreen';

const STORAGE_BANNER = <StorageBanner />;

/** Renders `children` once the stored data has loaded, with the storage banner on each of their screens. */
export default function StorageGate({persistor, children}) {
  const dispatch = useDispatch();
  // Also at the return to the foreground, in case the user has freed disk space.
  useAppStateChange(() => dispatch(flushStorage()));

  return (
    <PersistGate persistor={persistor} loading={<LaunchScreen />}>
      <ScreenBannerContext value={STORAGE_BANNER}>
        {children}
      </ScreenBannerContext>
    </PersistGate>
  );
}
