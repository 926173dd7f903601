import {ScrollView, View} from 'react-native';
import Card from '../../../common/Card';
import Text from '../../../common/Text';
import ArmButton from '../../tracks/ArmButton';
import TrackNumber from '../../tracks/TrackNumber';
import LevelMeter from '../LevelMeter';
import Scale from '../LevelMeter/Scale';
import TrackLabel from '../TrackLabel';
import styles from './style';

/** A horizontal meter for each track. The rows scroll above a fixed scale. */
export default function MeterRows({tracks, onToggleArm}) {
  const armedCount = tracks.filter(track => track.isArmed).length;
  return (
    <Card isPadded style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        indicatorStyle="white">
        {tracks.map(track => (
          <View key={track.index} style={styles.row}>
            <View style={styles.heading}>
              <TrackNumber index={track.index} />
              <TrackLabel track={track} style={styles.label} />
            </View>
            <LevelMeter trackIndex={track.index} />
            <ArmButton
              trackIndex={track.index}
              isArmed={track.isArmed}
              onPress={() => onToggleArm(track)}
            />
          </View>
        ))}
      </ScrollView>
      <View style={styles.scaleRow}>
        <View style={styles.heading}>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            numberOfLines={1}>
            {armedCount}/{tracks.length} armed
          </Text>
        </View>
        <Scale />
        <View style={styles.armColumn} />
      </View>
    </Card>
  );
}
