import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  body: {flex: 1},
  // In phone landscape, the keyboard leaves no height for a button below the field.
  columns: {flexDirection: 'row'},
  sideColumn: {width: 300, justifyContent: 'flex-end'},
});
