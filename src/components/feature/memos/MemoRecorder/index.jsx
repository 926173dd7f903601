import {View} from 'react-native';
import {MAX_MEMO_DURATION_MS} from '../../../../constants/limits';
import {formatMemoPosition, MEMO_KIND_LABELS} from '../../../../domain/memos';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import ChipGroup from '../../../common/ChipGroup';
import Text from '../../../common/Text';
import LevelHistory from '../LevelHistory';
import styles from './style';

const KIND_OPTIONS = Object.entries(MEMO_KIND_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** `recorder` is a `useMemoRecorder` result. The card keeps its height when a recording starts. */
export default function MemoRecorder({recorder, isDisabled}) {
  const {isRecording} = recorder;
  return (
    <Card isPadded style={[styles.card, isRecording && styles.recordingCard]}>
      <View style={styles.transport}>
        <View>
          <Text
            role="timer"
            variant="monoBold"
            color={isRecording ? 'text' : 'textSecondary'}>
            {formatMemoPosition(recorder.positionMs)}
          </Text>
          <Text variant="caption" color="textSecondary">
            of {formatMemoPosition(MAX_MEMO_DURATION_MS)}
          </Text>
        </View>
        <LevelHistory levels={recorder.levels} isActive={isRecording} />
        {isRecording ? (
          <Button
            label="Stop and save"
            icon="stop"
            variant="destructive"
            isCompact
            onPress={recorder.stopRecording}
          />
        ) : (
          <Button
            label="Record memo"
            icon="microphone"
            variant="accent"
            isCompact
            isDisabled={isDisabled}
            onPress={recorder.startRecording}
          />
        )}
      </View>
      <ChipGroup
        label="Memo type"
        isLabelHidden
        options={KIND_OPTIONS}
        value={recorder.kind}
        isDisabled={isDisabled}
        onChange={recorder.changeKind}
      />
    </Card>
  );
}
