import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  player: {overflow: 'hidden', backgroundColor: colors.background},
  framed: {
    backgroundColor: colors.surfaceSecondary,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  message: {
    flexGrow: 1,
    backgroundColor: colors.backdrop,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    gap: spacing.xs,
  },
  messageText: {maxWidth: 280},
  action: {marginTop: spacing.sm, paddingHorizontal: spacing.xl},
  liveBadge: {position: 'absolute', top: spacing.md, left: spacing.md},
  fullScreenButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.backdrop,
    borderRadius: radii.pill,
  },
});
