import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  pages: {flex: 1},
});
