import {
  getMasterAddressError,
  listMasterUnits,
  MASTER_SERVICE_TYPES,
  parseMasterAddress,
} from '../../../../domain/masterAddress';
import {formatNetworkAddress} from '../../../../domain/networkAddress';
import useNetworkScan from '../../../../hooks/useNetworkScan';
import Button from '../../../common/Button';
import FormSheet from '../../../common/Form/FormSheet';
import FormTextField from '../../../common/Form/FormTextField';
import {ADDRESS_INPUT_PROPS} from '../../network/addressInputProps';
import DiscoveredList from '../../network/DiscoveredList';
import LocalNetworkBanner from '../../network/LocalNetworkBanner';

/** Chooses a discovered or typed master unit. `onConnect` receives `host:port`. */
export default function MasterSheet({
  isVisible,
  currentAddress,
  isNetworkDenied,
  onConnect,
  onForget,
  onClose,
}) {
  const scan = useNetworkScan(MASTER_SERVICE_TYPES, isVisible);
  const rows = listMasterUnits(scan.services).map(({name, address}) => ({
    id: name,
    icon: 'access-point',
    title: name,
    subtitle: address,
    hasChevron: true,
    onPress() {
      onClose();
      onConnect(address);
    },
  }));

  function forgetUnit() {
    onClose();
    onForget();
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title="Connect a master unit"
      submitLabel="Connect"
      secondaryButton={
        currentAddress && <Button label="Forget unit" onPress={forgetUnit} />
      }
      defaultValues={{address: currentAddress ?? ''}}
      onSubmit={({address}) =>
        onConnect(formatNetworkAddress(parseMasterAddress(address)))
      }
      onClose={onClose}>
      {isNetworkDenied ? (
        <LocalNetworkBanner />
      ) : (
        <DiscoveredList rows={rows} hasTimedOut={scan.hasTimedOut} />
      )}
      <FormTextField
        {...ADDRESS_INPUT_PROPS}
        name="address"
        label="Master unit address"
        placeholder="192.168.1.40"
        getError={getMasterAddressError}
      />
    </FormSheet>
  );
}
