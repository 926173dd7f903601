import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createFileStorage} from '../fileStorage';
import DatePicker from './DatePicker';
import {createKeyValueStorage} from './keyValueStorage';
import {createNativePdfRenderer} from './pdfRenderer';
import {createSecureStorage} from './secureStorage';
import {createWakeLock} from './wakeLock';

/** The services of the phone. */
export function createNativeServices() {
  return {
    DatePicker,
    fileStorage: createFileStorage(fileSystem),
    keyValueStorage: createKeyValueStorage(),
    pdfRenderer: createNativePdfRenderer(),
    secureStorage: createSecureStorage(),
    wakeLock: createWakeLock(),
  };
}
