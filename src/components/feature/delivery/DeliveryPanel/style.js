import {StyleSheet} from 'react-native';
import {
  colors,
  contentColumn,
  radii,
  sizes,
  spacing,
} from '../../../../constants/theme';

export default StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceSheet,
  },
  sidePanel: {borderRadius: radii.sheet},
  scrollView: {flexGrow: 0},
  content: {...contentColumn, gap: spacing.md, paddingVertical: spacing.lg},
  shortContent: {paddingHorizontal: spacing.md, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  action: {flex: 1},
  option: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderInput,
  },
});
