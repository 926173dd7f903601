import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../../constants/theme';

const GUTTER_WIDTH = 48;

export default StyleSheet.create({
  unselected: {backgroundColor: colors.surfaceSecondary},
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  checkbox: {width: GUTTER_WIDTH, alignItems: 'center'},
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1, marginRight: spacing.xs},
  fileName: {maxWidth: '40%', marginLeft: spacing.sm},
  details: {
    gap: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  line: {flexDirection: 'row'},
  lineIcon: {width: GUTTER_WIDTH, alignItems: 'center', paddingTop: 2},
  lineLabel: {minWidth: 68, paddingRight: spacing.sm},
  lineValues: {flex: 1},
  replaced: {textDecorationLine: 'line-through'},
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: GUTTER_WIDTH,
    paddingBottom: spacing.md,
  },
});
