import {createRecorderFilePicker} from '../../src/services/recorderFilePicker';
import {createFakeSliceFile} from '../../test/fakes/sliceFile';

const SLOW_READ_MS = 700;

export function createPreviewRecorderFilePicker({
  faults,
  fileSystem,
  pickerLibrary,
}) {
  let readDelayMs = 0;
  faults.registerFault('slowCard', 'Slow recorder card', isOn => {
    readDelayMs = isOn ? SLOW_READ_MS : 0;
  });

  // A native read always returns to the event loop, which lets progress render.
  async function readWithDelay(...args) {
    await new Promise(resolve => setTimeout(resolve, readDelayMs));
    return fileSystem.read(...args);
  }

  return createRecorderFilePicker({
    library: pickerLibrary,
    fileSystem: {...fileSystem, read: readWithDelay},
    sliceFile: createFakeSliceFile(fileSystem),
  });
}
