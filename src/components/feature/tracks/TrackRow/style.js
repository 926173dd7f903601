import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 2,
  },
  name: {
    flex: 1,
    minHeight: sizes.touchTarget,
    marginLeft: 10,
    marginRight: spacing.xs,
    fontSize: 15,
  },
  disarmedName: {color: colors.textSecondary},
  castButton: {
    maxWidth: '46%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  castLabel: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
  assignedCastLabel: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderInput,
  },
  castDot: {width: 8, height: 8, borderRadius: radii.pill},
  castNames: {flexShrink: 1},
  message: {paddingHorizontal: spacing.md, paddingBottom: spacing.xs},
});
