import {View} from 'react-native';
import {
  formatMemoDuration,
  formatMemoPosition,
  MEMO_KIND_LABELS,
} from '../../../../domain/memos';
import IconButton from '../../../common/IconButton';
import ProgressBar from '../../../common/ProgressBar';
import Text from '../../../common/Text';
import styles from './style';

/** Only the play button starts playback, so a stray tap on the row makes no sound. */
export default function MemoRow({
  memo,
  memoNumber,
  isPlaying,
  positionMs,
  isPlayDisabled,
  onPlay,
  onStop,
  onOpenMenu,
}) {
  const duration = formatMemoDuration(memo.durationMs);
  const playedMs = isPlaying ? Math.min(positionMs, memo.durationMs) : 0;
  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'stop' : 'play'}
        label={`${isPlaying ? 'Stop' : 'Play'} memo ${memoNumber}`}
        color={isPlaying ? 'textOnAccent' : 'text'}
        isDisabled={isPlayDisabled}
        style={[styles.button, isPlaying && styles.playingButton]}
        onPress={isPlaying ? onStop : onPlay}
      />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="smallStrong" numberOfLines={1} style={styles.kind}>
            {MEMO_KIND_LABELS[memo.kind]}
          </Text>
          <Text
            variant="caption"
            color={isPlaying ? 'textAccent' : 'textSecondary'}>
            {isPlaying
              ? `${formatMemoPosition(playedMs)} / ${duration}`
              : duration}
          </Text>
        </View>
        <ProgressBar
          label={`Progress of memo ${memoNumber}`}
          progress={playedMs / memo.durationMs}
        />
      </View>
      <IconButton
        icon="dots-vertical"
        label={`Options for memo ${memoNumber}`}
        onPress={onOpenMenu}
      />
    </View>
  );
}
