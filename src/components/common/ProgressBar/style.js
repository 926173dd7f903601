import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../constants/theme';

export default StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
