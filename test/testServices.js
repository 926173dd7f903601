import {createDocumentPicker} from '../src/services/documentPicker';
import {createFileStorage} from '../src/services/fileStorage';
import {createMailComposer} from '../src/services/mailComposer';
import {createMemoRecorder} from '../src/services/memoRecorder';
import {createPdfRenderer} from '../src/services/pdfRenderer';
import {createPermissions} from '../src/services/permissions';
import {createRecorderFilePicker} from '../src/services/recorderFilePicker';
import {createCloudServices} from './cloudServices';
import {createFakeCloudServer} from './fakes/cloudServer';
import FakeDatePicker from './fakes/DatePicker';
import {createFakeFileSystem} from './fakes/fileSystem';
import {createFakeHtmlToPdf} from './fakes/htmlToPdf';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeNetInfo} from './fakes/netInfo';
import {createFakePdfView} from './fakes/PdfView';
import {createFakePermissionLibrary} from './fakes/permissionLibrary';
import {createFakePickerLibrary} from './fakes/pickerLibrary';
import {createFakeRecorder} from './fakes/recorder';
import {createFakeSecureStorage} from './fakes/secureStorage';
import {createFakeShareLibrary} from './fakes/shareLibrary';
import {createFakeSliceFile} from './fakes/sliceFile';
import {createFakeSound} from './fakes/sound';
import {createFakeTimecodeNetwork} from './fakes/timecodeNetwork';
import FakeVideoView from './fakes/VideoView';
import {createFakeWakeLock} from './fakes/wakeLock';

/** Returns the app's `services`, and the `fakes` of the libraries and devices below them. */
export function createTestServices() {
  const fileSystem = createFakeFileSystem();
  const htmlToPdf = createFakeHtmlToPdf({fileSystem});
  const fileStorage = createFileStorage(fileSystem);
  const permissionLibrary = createFakePermissionLibrary();
  const pickerLibrary = createFakePickerLibrary({fileSystem});
  const recorder = createFakeRecorder();
  const shareLibrary = createFakeShareLibrary({fileSystem});
  const timecodeNetwork = createFakeTimecodeNetwork();
  const cloudServer = createFakeCloudServer();
  const netInfo = createFakeNetInfo();
  const sound = createFakeSound({fileSystem});
  return {
    fakes: {
      ...recorder.fakes,
      ...timecodeNetwork.fakes,
      cloudServer,
      fileSystem,
      htmlToPdf,
      netInfo,
      permissionLibrary,
      pickerLibrary,
      shareLibrary,
      sound,
    },
    services: {
      ...createCloudServices({
        adapter: cloudServer.handleRequest,
        fileSystem,
        netInfo,
      }),
      ...recorder.services,
      ...timecodeNetwork.services,
      canPlayRtsp: () => true,
      DatePicker: FakeDatePicker,
      documentPicker: createDocumentPicker({
        library: pickerLibrary,
        fileSystem,
        fileStorage,
      }),
      fileStorage,
      keyValueStorage: createFakeKeyValueStorage(),
      mailComposer: createMailComposer(shareLibrary),
      memoRecorder: createMemoRecorder(sound),
      pdfRenderer: createPdfRenderer({
        generatePDF: htmlToPdf.generatePDF,
        fileSystem,
      }),
      PdfView: createFakePdfView({fileSystem}),
      permissions: createPermissions({
        library: permissionLibrary,
        platform: permissionLibrary.platform,
      }),
      recorderFilePicker: createRecorderFilePicker({
        library: pickerLibrary,
        fileSystem,
        sliceFile: createFakeSliceFile(fileSystem),
      }),
      secureStorage: createFakeSecureStorage(),
      VideoView: FakeVideoView,
      wakeLock: createFakeWakeLock(),
    },
  };
}
