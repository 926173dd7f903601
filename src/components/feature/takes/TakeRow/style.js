import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  circledRow: {backgroundColor: colors.surfaceSelected},
  openButton: {position: 'absolute', inset: 0},
  selected: {borderLeftWidth: 3, borderLeftColor: colors.accent},
  pressed: {backgroundColor: colors.surfacePressed},
  cell: {pointerEvents: 'none'},
  circleButton: {alignSelf: 'stretch', justifyContent: 'center'},
  takeNumber: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSecondary,
    borderRadius: 10,
  },
  circledNumber: {
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.transparent,
  },
  details: {flex: 1, pointerEvents: 'none'},
  wideDetails: {flexDirection: 'row', alignItems: 'center'},
  line: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  narrowTimecode: {flexShrink: 0},
  narrowFile: {flex: 1, textAlign: 'right'},
  note: {flex: 1},
});
