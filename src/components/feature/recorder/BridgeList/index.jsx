import Card from '../../../common/Card';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';

const SIGNAL_LEVELS = [
  {
    minRssi: -65,
    label: 'Strong signal',
    icon: 'signal-cellular-3',
    color: 'success',
  },
  {
    minRssi: -80,
    label: 'Fair signal',
    icon: 'signal-cellular-2',
    color: 'warning',
  },
  {
    minRssi: -Infinity,
    label: 'Weak signal',
    icon: 'signal-cellular-1',
    color: 'error',
  },
];

/** The bridges that a scan found, with their signal strength. */
export default function BridgeList({bridges, onSelect}) {
  return (
    <Card>
      {bridges.map(bridge => {
        const {label, icon, color} = SIGNAL_LEVELS.find(
          ({minRssi}) => bridge.rssi >= minRssi,
        );
        return (
          <ListRow
            key={bridge.id}
            icon="bluetooth"
            title={bridge.name}
            subtitle={`${label} · ${bridge.rssi} dBm`}
            trailing={<Icon name={icon} color={color} />}
            hasChevron
            onPress={() => onSelect(bridge)}
          />
        );
      })}
    </Card>
  );
}
