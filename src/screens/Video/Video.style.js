import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';

export default StyleSheet.create({
  filling: {flex: 1},
  row: {flexDirection: 'row'},
  playerAbove: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  playerBeside: {
    marginLeft: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  panel: {flexShrink: 1},
  sidePanel: {width: '40%', minWidth: 250},
  bottomPanel: {height: 176},
  panelContent: {maxWidth: '100%'},
});
