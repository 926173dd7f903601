import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  tiles: {width: '100%', maxWidth: 320, marginTop: spacing.sm},
});
