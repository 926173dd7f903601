import {StatusBar} from 'react-native';
import TabScreen from '../../components/feature/projects/TabScreen';
import EncoderFinder from '../../components/feature/video/EncoderFinder';
import EncoderSheet from '../../components/feature/video/EncoderSheet';
import useDisclosure from '../../hooks/useDisclosure';
import useEncoder from '../../hooks/useEncoder';
import useFullScreen from '../../hooks/useFullScreen';
import Monitor from './Monitor';

export default function VideoScreen() {
  const encoder = useEncoder();
  const {isFullScreen, toggleFullScreen} = useFullScreen();
  const addressSheet = useDisclosure();

  function openAddressSheet() {
    // Discovery supplies the port and path when the user types a bare host.
    encoder.startSearch();
    addressSheet.open();
  }

  return (
    <TabScreen isFullScreen={isFullScreen}>
      {isFullScreen && <StatusBar hidden />}
      {encoder.stream ? (
        <Monitor
          encoder={encoder}
          isFullScreen={isFullScreen}
          onToggleFullScreen={toggleFullScreen}
          onEnterAddress={openAddressSheet}
        />
      ) : (
        <EncoderFinder encoder={encoder} onEnterAddress={openAddressSheet} />
      )}
      <EncoderSheet
        isVisible={addressSheet.isVisible}
        currentAddress={encoder.stream?.uri}
        onConnect={encoder.connect}
        onClose={addressSheet.close}
      />
    </TabScreen>
  );
}
