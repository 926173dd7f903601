import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../constants/theme';

export default StyleSheet.create({
  viewer: {flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center'},
  // A fixed height, so that the viewer is not resized when the controls appear.
  footer: {
    height: sizes.touchTarget + 2 * spacing.md,
    justifyContent: 'center',
  },
});
