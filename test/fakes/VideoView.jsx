import {View} from 'react-native';

/** Plays nothing. A test fires `playingChange` on it. */
export default function FakeVideoView(props) {
  return <View testID="video-view" {...props} />;
}
