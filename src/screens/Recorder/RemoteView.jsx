import {useNavigation} from '@react-navigation/native';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import Button from '../../components/common/Button';
import StatusLine from '../../components/common/StatusLine';
import LinkBanner from '../../components/feature/recorder/LinkBanner';
import MeterRows from '../../components/feature/recorder/MeterRows';
import MeterStrips from '../../components/feature/recorder/MeterStrips';
import RateMismatchBanner from '../../components/feature/recorder/RateMismatchBanner';
import TransportButtons from '../../components/feature/recorder/TransportButtons';
import TransportCard from '../../components/feature/recorder/TransportCard';
import {CONNECTION} from '../../constants/recorder';
import useLayout from '../../hooks/useLayout';
import useRecorderCommand from '../../hooks/useRecorderCommand';
import useRecorderTracks from '../../hooks/useRecorderTracks';
import ROUTES from '../../navigator/config/routeNames';
import styles from './Recorder.style';

// Sixteen strips of one touch target each, with the scale and the padding.
const METER_STRIPS_MIN_WIDTH = 780;
const FULL_SIZE_BUTTONS_MIN_HEIGHT = 700;

/** The connected recorder. In every layout the transport buttons are outside the scrolling areas. */
export default function RemoteView({bridge, connection, recorder}) {
  const navigation = useNavigation();
  const {width, height} = useWindowDimensions();
  const {isShort, isSplitView} = useLayout();
  const sendCommand = useRecorderCommand();
  const tracks = useRecorderTracks(recorder);
  const isReconnecting = connection === CONNECTION.reconnecting;
  const isLarge = width >= METER_STRIPS_MIN_WIDTH && !isShort;
  const Meters = isLarge ? MeterStrips : MeterRows;

  const statusRow = (
    <View style={styles.statusRow}>
      <StatusLine
        label={bridge.name}
        dotColor={isReconnecting ? 'warning' : 'success'}
      />
      <Button
        label="Settings"
        accessibilityLabel="Recorder settings"
        icon="tune"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate(ROUTES.RecorderSettings)}
      />
    </View>
  );
  const card = (
    <TransportCard
      recorder={recorder}
      isReconnecting={isReconnecting}
      isLarge={isLarge}
    />
  );
  const buttons = (
    <TransportButtons
      transport={recorder.transport}
      isCompact={height < FULL_SIZE_BUTTONS_MIN_HEIGHT}
      onCommand={sendCommand}
    />
  );
  const meters = (
    <View style={styles.column}>
      <LinkBanner />
      <RateMismatchBanner recorder={recorder} />
      <Meters
        tracks={tracks}
        onToggleArm={({index, isArmed}) =>
          sendCommand({type: 'arm', track: index, isArmed: !isArmed})
        }
      />
    </View>
  );

  if (isShort) {
    return (
      <View style={[styles.remote, styles.sideBySide]}>
        <View style={styles.transportColumn}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.stack}>
            {statusRow}
            {card}
          </ScrollView>
          {buttons}
        </View>
        {meters}
      </View>
    );
  }
  if (isSplitView) {
    return (
      <View style={styles.remote}>
        {statusRow}
        {meters}
        <View style={styles.transportRow}>
          <View style={styles.column}>{card}</View>
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.remote}>
      {statusRow}
      {card}
      {meters}
      {buttons}
    </View>
  );
}
