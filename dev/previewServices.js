import {createFakeWakeLock} from '../test/fakes/wakeLock';
import DatePicker from './standIns/DatePicker';
import {createPreviewPdfRenderer} from './standIns/pdfRenderer';
import {createPreviewStorage} from './standIns/storage';

/** Returns the preview's `services`, and the `fakes` below them. */
export async function createPreviewServices({databaseName, faults}) {
  const {fileSystem, ...storageServices} = await createPreviewStorage({
    databaseName,
    faults,
  });
  return {
    fakes: {fileSystem},
    services: {
      ...storageServices,
      DatePicker,
      pdfRenderer: createPreviewPdfRenderer({faults, fileSystem}),
      wakeLock: createFakeWakeLock(),
    },
  };
}
