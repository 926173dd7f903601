import {BLUETOOTH, LINK_FAILURE} from '../../../../constants/recorder';
import useRecorderConnection from '../../../../hooks/useRecorderConnection';
import Banner from '../../../common/Banner';

const BLUETOOTH_MESSAGES = {
  [BLUETOOTH.off]: 'Bluetooth is off',
  [BLUETOOTH.denied]: 'Tailslate needs permission to use Bluetooth',
  [BLUETOOTH.unsupported]:
    'The bridge needs Bluetooth Low Energy, which this device doesn’t have',
};

const FAILURE_MESSAGES = {
  [LINK_FAILURE.connectionFailed]:
    'Couldn’t connect. Close the recorder maker’s own app, which can’t be used at the same time, and try again.',
  [LINK_FAILURE.unsupportedVersion]:
    'This bridge doesn’t work with this version of Tailslate. Update the app and the bridge.',
  [LINK_FAILURE.scanFailed]: 'Couldn’t scan. Wait half a minute and try again.',
  [LINK_FAILURE.locationOff]:
    'Turn on Location. This version of Android needs it to find Bluetooth devices.',
};

/** What prevents a connection: Bluetooth itself, else the last attempt's failure. */
export default function LinkBanner({style}) {
  const {bluetooth, failure, scan, openBluetoothSettings} =
    useRecorderConnection();

  if (BLUETOOTH_MESSAGES[bluetooth]) {
    return (
      <Banner
        icon="bluetooth-off"
        message={BLUETOOTH_MESSAGES[bluetooth]}
        action={
          bluetooth !== BLUETOOTH.unsupported && {
            label: 'Settings',
            onPress: openBluetoothSettings,
          }
        }
        style={style}
      />
    );
  }
  const message = FAILURE_MESSAGES[failure ?? scan?.failure];
  return message ? (
    <Banner tone="error" message={message} style={style} />
  ) : null;
}
