import {useEffect, useState} from 'react';
import useIsScreenActive from './useIsScreenActive';
import useServices from './useServices';

/** Checks the permission while `isNeeded`, which can raise its prompt, and again on each return to the screen. */
export default function useIsLocalNetworkDenied(isNeeded) {
  const {networkDiscovery} = useServices();
  const isChecking = useIsScreenActive() && isNeeded;
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isChecking) {
      return;
    }
    let isCancelled = false;
    networkDiscovery.checkAccess().then(access => {
      if (!isCancelled) {
        setIsDenied(access === 'denied');
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [isChecking, networkDiscovery]);

  return isNeeded && isDenied;
}
