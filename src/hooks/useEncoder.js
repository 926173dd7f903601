import {useState} from 'react';
import {
  canPlayStream,
  completeEncoderAddress,
  ENCODER_SERVICE_TYPES,
  listEncoders,
  parseStream,
} from '../domain/encoderAddress';
import useIsLocalNetworkDenied from './useIsLocalNetworkDenied';
import useNetworkScan from './useNetworkScan';
import useServices from './useServices';
import useSettings from './useSettings';

/** The remembered encoder's `stream` (null without one), and the `encoders` on the network. */
export default function useEncoder() {
  const isRtspSupported = useServices().canPlayRtsp();
  const {settings, saveSettings} = useSettings();
  const stream = parseStream(settings.encoderAddress ?? '');
  // The first scan raises the permission prompt, so it waits for a request.
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const isScanning = isSearchRequested || stream !== null;
  const scan = useNetworkScan(ENCODER_SERVICE_TYPES, isScanning);
  const isNetworkDenied = useIsLocalNetworkDenied(isScanning);
  const encoders = listEncoders(scan.services);

  function startSearch() {
    setIsSearchRequested(true);
    if (encoders.length === 0) {
      scan.restartScan();
    }
  }

  function connect(text) {
    saveSettings({
      encoderAddress: completeEncoderAddress(text, {encoders, isRtspSupported}),
    });
  }

  return {
    stream,
    name: encoders.find(encoder => encoder.stream.uri === stream?.uri)?.name,
    encoders,
    isScanning,
    hasSearchTimedOut: scan.hasTimedOut,
    isNetworkDenied,
    canPlay: anyStream => canPlayStream(anyStream, isRtspSupported),
    startSearch,
    connect,
    disconnect: () => saveSettings({encoderAddress: null}),
  };
}
