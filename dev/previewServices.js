import {createFakeWakeLock} from '../test/fakes/wakeLock';
import DatePicker from './standIns/DatePicker';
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
      wakeLock: createFakeWakeLock(),
    },
  };
}
