import {View} from 'react-native';
import {getMeterPercent, METER_FLOOR_DB} from '../../../../domain/levelMeters';
import {useMeterValue} from '../../../../hooks/useRecorderSignals';
import styles from './style';

const REFERENCE_LEVEL_DB = -20;
const WARNING_LEVEL_DB = -6;

const ZONES = [
  {name: 'normal', rangeDb: REFERENCE_LEVEL_DB - METER_FLOOR_DB},
  {name: 'high', rangeDb: WARNING_LEVEL_DB - REFERENCE_LEVEL_DB},
  {name: 'warning', rangeDb: -WARNING_LEVEL_DB},
];

// Only the mask and the peak marker render when a level changes.
function LevelMask({trackIndex, originEdge}) {
  const levelDb = useMeterValue(trackIndex, 'levelDb');
  return (
    <View
      testID={`meter-mask-${trackIndex}`}
      style={[styles.mask, {[originEdge]: `${getMeterPercent(levelDb)}%`}]}
    />
  );
}

function PeakMarker({trackIndex, originEdge, style}) {
  const peakDb = useMeterValue(trackIndex, 'peakDb');
  if (peakDb === METER_FLOOR_DB) {
    return null;
  }
  return (
    <View
      testID={`meter-peak-${trackIndex}`}
      style={[
        style,
        peakDb === 0 && styles.warning,
        {[originEdge]: `${getMeterPercent(peakDb)}%`},
      ]}
    />
  );
}

/** The level of one track, with peak hold. */
export default function LevelMeter({trackIndex, isVertical = false}) {
  const originEdge = isVertical ? 'bottom' : 'left';
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      {ZONES.map(({name, rangeDb}) => (
        <View key={name} style={[styles[name], {flex: rangeDb}]} />
      ))}
      <LevelMask trackIndex={trackIndex} originEdge={originEdge} />
      <PeakMarker
        trackIndex={trackIndex}
        originEdge={originEdge}
        style={isVertical ? styles.verticalPeak : styles.horizontalPeak}
      />
    </View>
  );
}
