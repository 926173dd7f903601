import {StyleSheet} from 'react-native';
import {spacing} from '../../../constants/theme';

/** The column widths that the table's head and its rows share. */
export default StyleSheet.create({
  scene: {width: 50, paddingRight: spacing.xs},
  slate: {width: 42, paddingRight: 2},
  take: {width: 50, paddingLeft: spacing.xs},
  timecode: {flex: 2, paddingLeft: spacing.sm},
  file: {flex: 2.4, paddingRight: spacing.sm},
  note: {flex: 5},
});
