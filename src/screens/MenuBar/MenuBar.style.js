import {StyleSheet} from 'react-native';
import {colors, contentColumn, radii, spacing} from '../../constants/theme';

const DEVICE_CORNER_RADIUS = 32;

export default StyleSheet.create({
  layout: {flex: 1},
  sideBySide: {flexDirection: 'row'},
  preview: {...contentColumn, paddingVertical: spacing.xs},
  sidePreview: {width: '48%'},
  device: {
    overflow: 'hidden',
    paddingTop: spacing.lg,
    borderColor: colors.borderInput,
    borderWidth: 3,
    borderTopWidth: 0,
    borderBottomLeftRadius: DEVICE_CORNER_RADIUS,
    borderBottomRightRadius: DEVICE_CORNER_RADIUS,
  },
  bar: {
    gap: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  tabs: {flexDirection: 'row', justifyContent: 'space-evenly'},
  homeIndicator: {
    width: 108,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.iconInactive,
  },
  rowActions: {flexDirection: 'row', paddingRight: spacing.xs},
});
