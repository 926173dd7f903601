import * as fileSystem from '@dr.pogodin/react-native-fs';
import * as library from '@react-native-documents/picker';
import {createDocumentPicker} from '../documentPicker';

export function createNativeDocumentPicker(fileStorage) {
  return createDocumentPicker({library, fileSystem, fileStorage});
}
