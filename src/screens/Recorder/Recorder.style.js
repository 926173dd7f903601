import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

const GAP = 10;

export default StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
  remote: {
    flex: 1,
    gap: GAP,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  sideBySide: {flexDirection: 'row'},
  column: {flex: 1, gap: GAP},
  stack: {gap: GAP},
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
  transportColumn: {width: 324},
  transportRow: {flexDirection: 'row', alignItems: 'center', gap: GAP},
});
