import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1},
});
