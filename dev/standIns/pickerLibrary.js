import {createFakePickerLibrary} from '../../test/fakes/pickerLibrary';

function openFileInput(attributes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', ...attributes});
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readFile(file) {
  return {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

/** The fake picker library, with the browser's file dialog as the system's picker. */
export function createPreviewPickerLibrary({fileSystem}) {
  const library = createFakePickerLibrary({fileSystem});
  library.selectFiles = async ({type = [], allowMultiSelection = false}) => {
    const files = await openFileInput({
      accept: type.includes(library.types.pdf) ? 'application/pdf' : '',
      multiple: allowMultiSelection,
    });
    return Promise.all(files.map(readFile));
  };
  return library;
}
