import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  level: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
