import EmptyState from '../../../common/EmptyState';

/** Replaces the device list until a master unit has answered. `masterUnit` is a `useMasterUnit` result. */
export default function MasterEmptyState({masterUnit, onChooseMaster}) {
  const {status, address, reconnect, disconnect} = masterUnit;
  if (status === 'connecting') {
    return (
      <EmptyState
        isLoading
        title="Connecting…"
        message={`Waiting for the master unit at ${address}.`}
        secondaryAction={{label: 'Cancel', onPress: disconnect}}
      />
    );
  }
  if (status === 'unreachable') {
    return (
      <EmptyState
        icon="access-point-off"
        title="Master unit not reachable"
        message={`Nothing answers at ${address}. Check that the unit is on and that you are on its Wi-Fi.`}
        action={{label: 'Retry', onPress: reconnect}}
        secondaryAction={{label: 'Change unit', onPress: onChooseMaster}}
      />
    );
  }
  return (
    <EmptyState
      icon="access-point"
      title="No master unit connected"
      message="Connect one to watch and jam every timecode device on set, or set the clock by hand."
      action={{label: 'Connect', onPress: onChooseMaster}}
    />
  );
}
