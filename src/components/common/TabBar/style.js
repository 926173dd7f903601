import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../constants/theme';

export default StyleSheet.create({
  bar: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  barTabs: {flexDirection: 'row', justifyContent: 'center'},
  barTab: {flex: 1, maxWidth: 136, paddingVertical: spacing.sm},
  rail: {alignItems: 'center', backgroundColor: colors.surface},
  railTabs: {flex: 1, width: 88},
  railTab: {flex: 1, maxHeight: 78, justifyContent: 'center'},
  logo: {marginTop: spacing.md, marginBottom: spacing.md},
  item: {alignItems: 'center', gap: 2},
  disc: {
    width: 38,
    height: 38,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.pill,
  },
  label: {fontSize: 11, lineHeight: 16},
});
