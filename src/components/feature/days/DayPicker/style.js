import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';
import chipStyles from '../../../common/Chip/style';

export default StyleSheet.create({
  button: {
    ...chipStyles.chip,
    ...chipStyles.selected,
    gap: 2,
    paddingRight: spacing.sm,
  },
});
