import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createFileStorage} from '../fileStorage';
import DatePicker from './DatePicker';
import {createNativeDocumentPicker} from './documentPicker';
import {createKeyValueStorage} from './keyValueStorage';
import {createNativeMailComposer} from './mailComposer';
import {createNativeMasterLink} from './masterLink';
import {createNativeNetworkDiscovery} from './networkDiscovery';
import {createNativePdfRenderer} from './pdfRenderer';
import PdfView from './PdfView';
import {createNativePermissions} from './permissions';
import {createNativeRecorderLink} from './recorderLink';
import {createSecureStorage} from './secureStorage';
import VideoView, {canPlayRtsp} from './VideoView';
import {createWakeLock} from './wakeLock';

/** The services of the phone. */
export function createNativeServices() {
  const fileStorage = createFileStorage(fileSystem);
  return {
    canPlayRtsp,
    DatePicker,
    documentPicker: createNativeDocumentPicker(fileStorage),
    fileStorage,
    keyValueStorage: createKeyValueStorage(),
    mailComposer: createNativeMailComposer(),
    masterLink: createNativeMasterLink(),
    networkDiscovery: createNativeNetworkDiscovery(),
    pdfRenderer: createNativePdfRenderer(),
    PdfView,
    permissions: createNativePermissions(),
    recorderLink: createNativeRecorderLink(),
    secureStorage: createSecureStorage(),
    VideoView,
    wakeLock: createWakeLock(),
  };
}
