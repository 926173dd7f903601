import BottomActions from '../../components/common/BottomActions';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import EmptyState from '../../components/common/EmptyState';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import BridgeList from '../../components/feature/recorder/BridgeList';
import {BLUETOOTH, CONNECTION} from '../../constants/recorder';
import {formatCount} from '../../domain/formats';
import useRecorderConnection from '../../hooks/useRecorderConnection';

function ScanResults({link}) {
  const {isScanning, bridges} = link.scan;
  const cancelAction = {label: 'Cancel', onPress: link.cancelScan};

  if (bridges.length > 0) {
    return (
      <>
        <ScrollContent>
          <Section
            title={`${formatCount(bridges.length, 'bridge')} nearby`}
            footnote="Tap a bridge to connect. From then on, Tailslate reconnects to it by itself.">
            <BridgeList bridges={bridges} onSelect={link.connectBridge} />
          </Section>
        </ScrollContent>
        <BottomActions>
          <Columns>
            <Button {...cancelAction} />
            <Button
              label={isScanning ? 'Scanning' : 'Scan again'}
              variant="accent"
              isLoading={isScanning}
              onPress={link.startScan}
            />
          </Columns>
        </BottomActions>
      </>
    );
  }
  return isScanning ? (
    <EmptyState
      isLoading
      title="Looking for bridges"
      message="Stay within a few metres of the recorder."
      secondaryAction={cancelAction}
    />
  ) : (
    <EmptyState
      icon="magnify"
      title="No bridge found"
      message="Check that the bridge is plugged in, the recorder is on, and the recorder maker’s own app is closed."
      action={{label: 'Scan again', onPress: link.startScan}}
      secondaryAction={cancelAction}
    />
  );
}

/** Every state of the tab without a recorder: idle, scanning, connecting and disconnected. */
export default function ConnectionView() {
  const link = useRecorderConnection();
  const {bluetooth, bridge, connectedAtMs, connection, scan} = link;
  const scanAction = {
    label: 'Scan',
    isDisabled: bluetooth === BLUETOOTH.unsupported,
    onPress: link.startScan,
  };

  if (connection === CONNECTION.connecting) {
    return (
      <EmptyState
        isLoading
        title="Connecting"
        message={bridge.name}
        secondaryAction={{label: 'Cancel', onPress: link.disconnectBridge}}
      />
    );
  }
  if (scan && !scan.failure) {
    return <ScanResults link={link} />;
  }
  if (connection === CONNECTION.lost) {
    return (
      <EmptyState
        icon="link-variant-off"
        title={
          connectedAtMs === null
            ? 'No bridge connected'
            : 'Recorder disconnected'
        }
        message={`Waiting for ${bridge.name}. Keep it on and in range, with the recorder maker’s app closed.`}
        action={scanAction}
        secondaryAction={{
          label: 'Forget bridge',
          onPress: link.disconnectBridge,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="bluetooth-audio"
      title="No bridge connected"
      message="Plug the bridge into the recorder and close the recorder maker’s own app first."
      action={scanAction}
    />
  );
}
