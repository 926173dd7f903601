import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  selected: {backgroundColor: colors.surfaceSelected},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  contentBesideAction: {paddingRight: 0},
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.banner,
    backgroundColor: colors.surfaceSelected,
  },
  destructiveTile: {backgroundColor: colors.errorSurface},
  labels: {flex: 1},
  title: {fontSize: 15, lineHeight: 21},
});
