import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createFileStorage} from '../fileStorage';
import DatePicker from './DatePicker';
import {createNativeDocumentPicker} from './documentPicker';
import {createKeyValueStorage} from './keyValueStorage';
import {createNativeMailComposer} from './mailComposer';
import {createNativePdfRenderer} from './pdfRenderer';
import PdfView from './PdfView';
import {createNativePermissions} from './permissions';
import {createNativeRecorderLink} from './recorderLink';
import {createSecureStorage} from './secureStorage';
import {createWakeLock} from './wakeLock';

/** The services of the phone. */
export function createNativeServices() {
  const fileStorage = createFileStorage(fileSystem);
  return {
    DatePicker,
    documentPicker: createNativeDocumentPicker(fileStorage),
    fileStorage,
    keyValueStorage: createKeyValueStorage(),
    mailComposer: createNativeMailComposer(),
    pdfRenderer: createNativePdfRenderer(),
    PdfView,
    permissions: createNativePermissions(),
    recorderLink: createNativeRecorderLink(),
    secureStorage: createSecureStorage(),
    wakeLock: createWakeLock(),
  };
}
