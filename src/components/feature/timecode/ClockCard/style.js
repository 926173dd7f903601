import {StyleSheet} from 'react-native';
import {spacing} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {padding: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  source: {flex: 1},
  largeTimecode: {fontSize: 92, lineHeight: 120},
  actions: {width: '100%', maxWidth: 440, alignSelf: 'center'},
});
