import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  // The narrowest pane in which the display timecode fits.
  clockPane: {width: 344},
  clockPaneContent: {flexGrow: 1, paddingRight: 0},
  paneClockCard: {flexGrow: 1, justifyContent: 'space-between'},
  mainPane: {flex: 1},
  emptyContent: {flexGrow: 1, maxWidth: '100%', paddingBottom: 0},
});
