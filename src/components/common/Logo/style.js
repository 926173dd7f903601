import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  logo: {overflow: 'hidden'},
});
