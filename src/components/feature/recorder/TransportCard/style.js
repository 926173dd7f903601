import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  compact: {padding: spacing.md, gap: 2},
  recording: {borderColor: colors.recordLine},
  playing: {borderColor: colors.success},
  reconnecting: {borderColor: colors.warning},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  largeTimecode: {fontSize: 60, lineHeight: 72},
  compactFileName: {fontSize: 14, lineHeight: 20},
});
