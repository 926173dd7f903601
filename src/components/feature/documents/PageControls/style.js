import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  controls: {flexDirection: 'row', alignSelf: 'center', gap: spacing.sm},
  stepButton: {
    width: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  position: {
    flexShrink: 1,
    minWidth: 152,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceSelected,
    borderColor: colors.borderSelected,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
