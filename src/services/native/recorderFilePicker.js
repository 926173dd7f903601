import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as library from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {createRecorderFilePicker} from '../recorderFilePicker';

export function createNativeRecorderFilePicker() {
  return createRecorderFilePicker({
    library,
    fileSystem,
    sliceFile: BlobUtil.fs.slice,
  });
}
