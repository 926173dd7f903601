import {useNavigation, useRoute} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {CONNECTION} from '../../../../constants/recorder';
import {
  selectIsRecording,
  selectLinkStatus,
} from '../../../../stores/slices/recorder/selectors';
import GradientFill from '../../../common/GradientFill';
import Icon from '../../../common/Icon';
import StatusLine from '../../../common/StatusLine';
import Text from '../../../common/Text';
import Touchable from '../../../common/Touchable';
import RecorderTimecode from '../RecorderTimecode';
import styles from './style';

const RECORDER_TAB = 'Recorder';

/** Shown on the other tabs during a recording. It has no Stop, so that an accidental tap cannot end a take. */
export default function RecordingBar() {
  const navigation = useNavigation();
  const route = useRoute();
  const isRecording = useSelector(selectIsRecording);
  const {connection, recorder} = useSelector(selectLinkStatus);
  if (!isRecording || route.name === RECORDER_TAB) {
    return null;
  }

  const detail =
    connection === CONNECTION.reconnecting
      ? 'Reconnecting…'
      : recorder.fileName;
  return (
    <Touchable
      label={`Recording, ${detail}. Open the Recorder tab`}
      onPress={() => navigation.navigate(RECORDER_TAB)}
      style={styles.bar}>
      <GradientFill gradient="active" isHorizontal />
      <View style={styles.badge}>
        <StatusLine label="Rec" dotColor="recordLine" variant="badge" />
      </View>
      <RecorderTimecode variant="monoBold" color="textOnAccent" />
      <Text
        variant="captionStrong"
        color="textOnAccent"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.detail}>
        {detail}
      </Text>
      <Icon name="chevron-right" color="textOnAccent" />
    </Touchable>
  );
}
