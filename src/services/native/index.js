import * as fileSystem from '@dr.pogodin/react-native-fs';
import {createFileStorage} from '../fileStorage';
import {createNativeCloudFolder} from './cloudFolder';
import DatePicker from './DatePicker';
import {createNativeDocumentPicker} from './documentPicker';
import {createKeyValueStorage} from './keyValueStorage';
import {createNativeMailComposer} from './mailComposer';
import {createNativeMasterLink} from './masterLink';
import {createNativeMemoRecorder} from './memoRecorder';
import {createNativeNetworkDiscovery} from './networkDiscovery';
import {createNativeNetworkStatus} from './networkStatus';
import {createNativePdfRenderer} from './pdfRenderer';
import PdfView from './PdfView';
import {createNativePermissions} from './permissions';
import {createNativeRecorderFilePicker} from './recorderFilePicker';
import {createNativeRecorderLink} from './recorderLink';
import {createSecureStorage} from './secureStorage';
import VideoView, {canPlayRtsp} from './VideoView';
import {createWakeLock} from './wakeLock';

/** The services of the phone. */
export function createNativeServices() {
  const fileStorage = createFileStorage(fileSystem);
  return {
    canPlayRtsp,
    cloudFolder: createNativeCloudFolder(),
    DatePicker,
    documentPicker: createNativeDocumentPicker(fileStorage),
    fileStorage,
    keyValueStorage: createKeyValueStorage(),
    mailComposer: createNativeMailComposer(),
    masterLink: createNativeMasterLink(),
    networkDiscovery: createNativeNetworkDiscovery(),
    memoRecorder: createNativeMemoRecorder(),
    networkStatus: createNativeNetworkStatus(),
    pdfRenderer: createNativePdfRenderer(),
    PdfView,
    permissions: createNativePermissions(),
    recorderLink: createNativeRecorderLink(),
    recorderFilePicker: createNativeRecorderFilePicker(),
    secureStorage: createSecureStorage(),
    VideoView,
    wakeLock: createWakeLock(),
  };
}
