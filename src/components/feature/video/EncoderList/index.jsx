import {joinDetails} from '../../../../domain/formats';
import DiscoveredList from '../../network/DiscoveredList';

/** The discovered streams. `encoder` is a `useEncoder` result. */
export default function EncoderList({encoder}) {
  const currentStream = encoder.stream;
  const rows = encoder.encoders.map(({name, host, stream}) => ({
    id: stream.uri,
    icon: 'video-wireless-outline',
    title: name,
    subtitle: joinDetails(
      stream.protocolName,
      host,
      !encoder.canPlay(stream) && 'can’t play on this device',
    ),
    hasChevron: !currentStream,
    isSelected: currentStream ? stream.uri === currentStream.uri : undefined,
    onPress: () => encoder.connect(stream.uri),
  }));
  return <DiscoveredList rows={rows} hasTimedOut={encoder.hasSearchTimedOut} />;
}
