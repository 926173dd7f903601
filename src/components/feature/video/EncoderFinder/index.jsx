import {View} from 'react-native';
import {formatCount} from '../../../../domain/formats';
import useServices from '../../../../hooks/useServices';
import EmptyState from '../../../common/EmptyState';
import EncoderList from '../EncoderList';
import {getNetworkDeniedProps} from '../networkDeniedProps';
import styles from './style';

function getSearchStateProps({
  encoders,
  isScanning,
  hasSearchTimedOut,
  startSearch,
}) {
  if (!isScanning) {
    return {
      icon: 'video-wireless-outline',
      title: 'No encoder connected',
      message:
        'Watch the camera’s frame from your cart. Join the video encoder’s Wi-Fi first.',
      action: {label: 'Find encoders', onPress: startSearch},
    };
  }
  if (encoders.length > 0) {
    return {
      icon: 'video-check-outline',
      title: `${formatCount(encoders.length, 'encoder')} found`,
    };
  }
  if (hasSearchTimedOut) {
    return {
      icon: 'wifi-alert',
      title: 'No encoders found',
      message:
        'Check that the encoder is streaming and that you are on its Wi-Fi, or enter its address.',
      action: {label: 'Search again', onPress: startSearch},
    };
  }
  return {
    isLoading: true,
    title: 'Looking for encoders…',
    message: 'Encoders on this Wi-Fi appear in a few seconds.',
  };
}

/** The Video tab without a stream. `encoder` is a `useEncoder` result. */
export default function EncoderFinder({encoder, onEnterAddress}) {
  const {permissions} = useServices();

  if (encoder.isNetworkDenied) {
    return <EmptyState {...getNetworkDeniedProps(permissions)} />;
  }
  return (
    <EmptyState
      {...getSearchStateProps(encoder)}
      secondaryAction={{label: 'Enter address', onPress: onEnterAddress}}>
      {encoder.encoders.length > 0 && (
        <View style={styles.list}>
          <EncoderList encoder={encoder} />
        </View>
      )}
    </EmptyState>
  );
}
