import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingLeft: spacing.md,
  paddingRight: spacing.xs,
};

export default StyleSheet.create({
  card: {flexShrink: 1, padding: 0, gap: 0},
  row: {
    ...row,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  scaleRow: {...row, paddingVertical: spacing.xs},
  heading: {
    width: '36%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  label: {flex: 1},
  armColumn: {width: sizes.touchTarget},
});
