import {View} from 'react-native';
import Card from '../../../common/Card';
import ArmButton from '../../tracks/ArmButton';
import TrackNumber from '../../tracks/TrackNumber';
import LevelMeter from '../LevelMeter';
import Scale from '../LevelMeter/Scale';
import TrackLabel from '../TrackLabel';
import styles from './style';

const MAX_WIDE_STRIP_COUNT = 8;

function StripRow({tracks, leading, style, renderCell}) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.scaleColumn}>{leading}</View>
      {tracks.map(track => (
        <View key={track.index} style={styles.cell}>
          {renderCell(track)}
        </View>
      ))}
    </View>
  );
}

/** Vertical meters side by side, as on a mixing desk. Rows keep them aligned when a name wraps. */
export default function MeterStrips({tracks, onToggleArm}) {
  return (
    <Card isPadded style={styles.card}>
      <StripRow
        tracks={tracks}
        renderCell={track => <TrackNumber index={track.index} />}
      />
      <StripRow
        tracks={tracks}
        leading={<Scale isVertical />}
        style={styles.meterRow}
        renderCell={track => <LevelMeter trackIndex={track.index} isVertical />}
      />
      <StripRow
        tracks={tracks}
        renderCell={track => (
          <>
            <ArmButton
              trackIndex={track.index}
              isArmed={track.isArmed}
              onPress={() => onToggleArm(track)}
            />
            <TrackLabel
              track={track}
              nameVariant={
                tracks.length > MAX_WIDE_STRIP_COUNT
                  ? 'captionStrong'
                  : 'bodyStrong'
              }
              nameLineCount={2}
              isCentered
              style={styles.label}
            />
          </>
        )}
      />
    </Card>
  );
}
