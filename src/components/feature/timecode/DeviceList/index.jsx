import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';
import {joinDetails} from '../../../../domain/formats';
import useDisclosure from '../../../../hooks/useDisclosure';
import {ALL_DEVICES} from '../../../../services/masterLink';
import MenuSheet from '../../../common/MenuSheet';
import Text from '../../../common/Text';
import DeviceCard from '../DeviceCard';
import DeviceListHeader from './DeviceListHeader';
import DeviceMenu from './DeviceMenu';
import styles from './style';

const NO_SCROLL_ANCHORING = {disabled: true};
const getDeviceId = device => device.id;

/** The devices of `masterUnit`, a `useMasterUnit` result. `header` scrolls with them. */
export default function DeviceList({
  masterUnit,
  frameRate,
  columnCount,
  header,
  onChangeMaster,
}) {
  const {master, devices, setJam} = masterUnit;
  const deviceMenu = useDisclosure();
  const masterMenu = useDisclosure();

  return (
    <>
      <FlashList
        data={devices}
        numColumns={columnCount}
        keyExtractor={getDeviceId}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <View style={styles.cell}>
            <DeviceCard
              device={item}
              frameRate={frameRate}
              onPress={deviceMenu.openWith}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <DeviceListHeader
              devices={devices}
              frameRate={frameRate}
              isConnected={masterUnit.status === 'connected'}
              onJamAll={() => setJam(ALL_DEVICES, true)}
              onOpenMenu={masterMenu.open}
            />
          </View>
        }
        ListFooterComponent={
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.footnote}>
            {devices.length > 0
              ? 'Tap a device to turn its continuous jam on or off.'
              : 'Devices appear here once they are enabled for the master unit’s wireless network.'}
          </Text>
        }
      />
      {deviceMenu.subject && (
        <DeviceMenu
          isVisible={deviceMenu.isVisible}
          device={deviceMenu.subject}
          onSetJam={setJam}
          onClose={deviceMenu.close}
        />
      )}
      <MenuSheet
        isVisible={masterMenu.isVisible}
        title={master.name}
        subtitle={joinDetails(master.id, masterUnit.address)}
        items={[
          {
            icon: 'sync-off',
            title: 'Turn off jam on all devices',
            onPress: () => setJam(ALL_DEVICES, false),
          },
          {
            icon: 'swap-horizontal',
            title: 'Change master unit',
            onPress: onChangeMaster,
          },
          {
            icon: 'link-variant-off',
            title: 'Disconnect',
            isDestructive: true,
            onPress: masterUnit.disconnect,
          },
        ]}
        onClose={masterMenu.close}
      />
    </>
  );
}
