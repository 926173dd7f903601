import {View} from 'react-native';
import {MAX_MEMOS_PER_TAKE} from '../../../../constants/limits';
import useAudioSession from '../../../../hooks/useAudioSession';
import useDisclosure from '../../../../hooks/useDisclosure';
import useMemoPlayer from '../../../../hooks/useMemoPlayer';
import useMemoRecorder from '../../../../hooks/useMemoRecorder';
import Banner from '../../../common/Banner';
import Card from '../../../common/Card';
import MemoMenu from '../MemoMenu';
import MemoRecorder from '../MemoRecorder';
import MemoRow from '../MemoRow';
import styles from './style';

/** The memos of one take. Mount it with the take's id as `key`: unmounting saves a recording. */
export default function MemoSection({take}) {
  const audioSession = useAudioSession();
  const recorder = useMemoRecorder(take, audioSession);
  const player = useMemoPlayer(audioSession);
  const menu = useDisclosure();
  const {isDenied, openSettings} = recorder.microphone;
  const isFull = take.memos.length >= MAX_MEMOS_PER_TAKE;

  // The menu can delete the memo's file.
  function openMenu(memo) {
    if (memo.id === player.playingMemoId) {
      player.stopPlayback();
    }
    menu.openWith(memo);
  }

  return (
    <View style={styles.section}>
      {take.memos.length > 0 && (
        <Card>
          {take.memos.map((memo, index) => (
            <MemoRow
              key={memo.id}
              memo={memo}
              memoNumber={index + 1}
              isPlaying={memo.id === player.playingMemoId}
              positionMs={player.positionMs}
              isPlayDisabled={recorder.isRecording}
              onPlay={() => player.playMemo(memo)}
              onStop={player.stopPlayback}
              onOpenMenu={() => openMenu(memo)}
            />
          ))}
        </Card>
      )}
      {isDenied && (
        <Banner
          icon="microphone-off"
          message="Memos need microphone access."
          action={{label: 'Open settings', onPress: openSettings}}
        />
      )}
      {isFull && (
        <Banner
          tone="info"
          message={`A take holds up to ${MAX_MEMOS_PER_TAKE} memos. Delete one to record another.`}
        />
      )}
      <MemoRecorder recorder={recorder} isDisabled={isDenied || isFull} />
      {menu.subject && (
        <MemoMenu
          isVisible={menu.isVisible}
          dayId={take.dayId}
          memo={menu.subject}
          onClose={menu.close}
        />
      )}
    </View>
  );
}
