import {useEffect, useState} from 'react';
import useIsScreenActive from './useIsScreenActive';
import useServices from './useServices';

const SEARCH_TIMEOUT_MS = 8000;

/**
 * Scans for `serviceTypes` while `isEnabled` and the screen is active. The scan
 * continues after `hasTimedOut`, so a device that is switched on later appears.
 */
export default function useNetworkScan(serviceTypes, isEnabled) {
  const {networkDiscovery} = useServices();
  const isScanning = useIsScreenActive() && isEnabled;
  const [services, setServices] = useState([]);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isScanning) {
      return;
    }
    const stopScan = networkDiscovery.startScan(serviceTypes, setServices);
    const timer = setTimeout(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    return () => {
      stopScan();
      clearTimeout(timer);
      setServices([]);
      setHasTimedOut(false);
    };
  }, [isScanning, networkDiscovery, restartCount, serviceTypes]);

  return {
    services,
    hasTimedOut,
    restartScan: () => setRestartCount(count => count + 1),
  };
}
