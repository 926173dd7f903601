import Sound from 'react-native-nitro-sound';
import {createMemoRecorder} from '../memoRecorder';

export function createNativeMemoRecorder() {
  return createMemoRecorder(Sound);
}
