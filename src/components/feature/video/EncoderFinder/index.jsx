import useServices from '../../../../hooks/useServices';
import BottomActions from '../../../common/BottomActions';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import ScrollContent from '../../../common/ScrollContent';
import Text from '../../../common/Text';
import EncoderList from '../EncoderList';
import {getNetworkDeniedProps} from '../networkDeniedProps';

function getSearchStateProps({isScanning, hasSearchTimedOut, startSearch}) {
  if (!isScanning) {
    return {
      icon: 'video-wireless-outline',
      title: 'No encoder connected',
      message:
        'Watch the camera’s frame from your cart. Join the video encoder’s Wi-Fi first.',
      action: {label: 'Find encoders', onPress: startSearch},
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
  const addressAction = {label: 'Enter address', onPress: onEnterAddress};

  if (encoder.isNetworkDenied) {
    return <EmptyState {...getNetworkDeniedProps(permissions)} />;
  }
  if (encoder.encoders.length === 0) {
    return (
      <EmptyState
        {...getSearchStateProps(encoder)}
        secondaryAction={addressAction}
      />
    );
  }
  return (
    <>
      <ScrollContent>
        <Text role="heading" variant="cardTitle">
          Choose an encoder
        </Text>
        <EncoderList encoder={encoder} />
      </ScrollContent>
      <BottomActions>
        <Button icon="keyboard-outline" {...addressAction} />
      </BottomActions>
    </>
  );
}
