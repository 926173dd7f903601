import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceSheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.iconInactive,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: {flex: 1, paddingTop: spacing.sm},
  body: {flexGrow: 0},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  // Above the keyboard of a phone in landscape: no header, and the footer beside the fields.
  compactPanel: {
    flexGrow: 1,
    flexDirection: 'row',
    maxWidth: '100%',
    paddingTop: spacing.md,
  },
  compactBody: {width: '62%'},
  compactFooter: {width: '38%', paddingLeft: 0},
  hidden: {display: 'none'},
});
