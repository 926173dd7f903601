import {createDocumentPicker} from '../src/services/documentPicker';
import {createMailComposer} from '../src/services/mailComposer';
import {createFakeWakeLock} from '../test/fakes/wakeLock';
import {createPreviewCloudServices} from './standIns/cloud';
import DatePicker from './standIns/DatePicker';
import {createPreviewLocalNetwork} from './standIns/localNetwork';
import {createPreviewMemoRecorder} from './standIns/memoRecorder';
import {createPreviewPdfRenderer} from './standIns/pdfRenderer';
import {createPreviewPdfView} from './standIns/PdfView';
import {createPreviewPermissions} from './standIns/permissions';
import {createPreviewPickerLibrary} from './standIns/pickerLibrary';
import {createPreviewRecorder} from './standIns/recorder';
import {createPreviewRecorderFilePicker} from './standIns/recorderFilePicker';
import {createPreviewShareLibrary} from './standIns/shareLibrary';
import {createPreviewStorage} from './standIns/storage';

/** Returns the preview's `services`, and the `fakes` below them. */
export async function createPreviewServices({databaseName, faults}) {
  const {fileSystem, ...storageServices} = await createPreviewStorage({
    databaseName,
    faults,
  });
  const pickerLibrary = createPreviewPickerLibrary({fileSystem});
  const recorder = createPreviewRecorder({faults});
  const localNetwork = createPreviewLocalNetwork({faults});
  return {
    fakes: {...localNetwork.fakes, ...recorder.fakes, fileSystem},
    services: {
      ...createPreviewCloudServices({faults, fileSystem}),
      ...localNetwork.services,
      ...recorder.services,
      ...storageServices,
      DatePicker,
      mailComposer: createMailComposer(createPreviewShareLibrary({fileSystem})),
      memoRecorder: createPreviewMemoRecorder({faults, fileSystem}),
      pdfRenderer: createPreviewPdfRenderer({faults, fileSystem}),
      documentPicker: createDocumentPicker({
        library: pickerLibrary,
        fileSystem,
        fileStorage: storageServices.fileStorage,
      }),
      PdfView: createPreviewPdfView({fileSystem}),
      permissions: createPreviewPermissions({faults}),
      recorderFilePicker: createPreviewRecorderFilePicker({
        faults,
        fileSystem,
        pickerLibrary,
      }),
      wakeLock: createFakeWakeLock(),
    },
  };
}
