import Banner from '../../components/common/Banner';
import LocalNetworkBanner from '../../components/feature/network/LocalNetworkBanner';
import {formatFrameRate} from '../../domain/frameRates';

/** The most urgent warning about the timecode source, if there is one. `frameRate` is the project's. */
export default function TimecodeBanner({
  masterUnit,
  manualClock,
  frameRate,
  isNetworkDenied,
}) {
  const {status, master, reconnect} = masterUnit;
  const isConnected = status === 'connected';

  if (isNetworkDenied && !isConnected) {
    return <LocalNetworkBanner />;
  }
  if (master && status === 'connecting') {
    return <Banner icon="sync" message="Reconnecting to the master unit…" />;
  }
  if (master && status === 'unreachable') {
    return (
      <Banner
        tone="error"
        icon="access-point-off"
        message="Master unit not reachable"
        action={{label: 'Retry', onPress: reconnect}}
      />
    );
  }
  const source = isConnected ? master : manualClock;
  if (source && source.frameRate !== frameRate) {
    const sourceName = isConnected ? 'master unit' : 'hand-set clock';
    return (
      <Banner
        message={`The ${sourceName} runs at ${formatFrameRate(source.frameRate)}, but this project is ${formatFrameRate(frameRate)}.`}
      />
    );
  }
  return null;
}
