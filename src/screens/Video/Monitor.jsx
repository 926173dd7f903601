import {useWindowDimensions, View} from 'react-native';
import ScrollContent from '../../components/common/ScrollContent';
import EncoderCard from '../../components/feature/video/EncoderCard';
import EncoderList from '../../components/feature/video/EncoderList';
import LivePlayer from '../../components/feature/video/LivePlayer';
import {spacing} from '../../constants/theme';
import useLayout from '../../hooks/useLayout';
import styles from './Video.style';

const ASPECT_RATIO = 16 / 9;

/** The player and its panel. Every layout has the same tree, so a rotation keeps the stream playing. */
export default function Monitor({
  encoder,
  isFullScreen,
  onToggleFullScreen,
  onEnterAddress,
}) {
  const {isShort, isSplitView} = useLayout();
  const {width} = useWindowDimensions();
  // In portrait the height is a minimum, because a message in large text needs more.
  const playerStyle =
    isFullScreen || isShort || isSplitView
      ? styles.filling
      : {minHeight: (width - 2 * spacing.lg) / ASPECT_RATIO};
  const playerMargins = isShort ? styles.playerBeside : styles.playerAbove;

  return (
    <View style={[styles.filling, isShort && styles.row]}>
      <LivePlayer
        encoder={encoder}
        isFullScreen={isFullScreen}
        style={[playerStyle, !isFullScreen && playerMargins]}
        onToggleFullScreen={onToggleFullScreen}
        onEnterAddress={onEnterAddress}
      />
      {!isFullScreen && (
        <View
          style={[
            styles.panel,
            isShort && styles.sidePanel,
            isSplitView && styles.bottomPanel,
          ]}>
          <ScrollContent
            contentStyle={[styles.panelContent, isSplitView && styles.row]}>
            <View style={isSplitView && styles.filling}>
              <EncoderCard encoder={encoder} onEnterAddress={onEnterAddress} />
            </View>
            {!encoder.isNetworkDenied && (
              <View style={isSplitView && styles.filling}>
                <EncoderList encoder={encoder} />
              </View>
            )}
          </ScrollContent>
        </View>
      )}
    </View>
  );
}
