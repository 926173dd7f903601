import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFakePickerLibrary} from '../../../test/fakes/pickerLibrary';
import {createFakeSliceFile} from '../../../test/fakes/sliceFile';
import {
  buildIxmlChunk,
  buildRecorderWav,
  buildSparseRf64,
} from '../../../test/wavFiles';
import {readWavMetadata} from '../../domain/recorderFiles/wav';
import {createRecorderFilePicker} from '.';

const LARGE_FILE = {
  name: 'large.wav',
  bytes: buildSparseRf64({
    dataSize: 4e9,
    trailingChunks: [buildIxmlChunk({SCENE: '40'})],
  }),
};

function setUpPicker(platform, selectedFiles) {
  const fileSystem = createFakeFileSystem({platform});
  const library = createFakePickerLibrary({fileSystem, platform});
  const sliceFile = createFakeSliceFile(fileSystem);
  const picker = createRecorderFilePicker({library, fileSystem, sliceFile});
  library.selectedFiles = selectedFiles;

  async function readFirstFile(readFile = readWavMetadata) {
    let result;
    await picker.withPickedFiles(async ([file]) => {
      result = await readFile(file);
    });
    return result;
  }
  return {fileSystem, library, readFirstFile};
}

describe.each(['ios', 'android'])('on %s', platform => {
  it('reads a file whose name needs percent-encoding', async () => {
    const {readFirstFile} = setUpPicker(platform, [
      buildRecorderWav({name: 'Zoë 100% #1.wav'}),
    ]);
    expect(await readFirstFile()).toMatchObject({scene: '12A'});
  });

  it('opens several files in place', async () => {
    const {library, readFirstFile} = setUpPicker(platform, []);
    const pick = jest.spyOn(library, 'pick');
    await readFirstFile();
    expect(pick).toHaveBeenCalledWith(
      expect.objectContaining({mode: 'open', allowMultiSelection: true}),
    );
  });

  it('reads leading metadata with one native call', async () => {
    const {fileSystem, readFirstFile} = setUpPicker(platform, [
      buildRecorderWav({lengthSeconds: 60}),
    ]);
    const read = jest.spyOn(fileSystem, 'read');
    await readFirstFile();
    expect(read).toHaveBeenCalledTimes(1);
  });

  it('reads metadata after 4 GB of audio', async () => {
    const {readFirstFile} = setUpPicker(platform, [LARGE_FILE]);
    expect(await readFirstFile()).toMatchObject({scene: '40'});
  });

  it('leaves no copy or temporary file', async () => {
    const {fileSystem, readFirstFile} = setUpPicker(platform, [LARGE_FILE]);
    await readFirstFile();
    expect([...fileSystem.files.values()]).toEqual([LARGE_FILE.bytes]);
  });

  it('reads an empty file', async () => {
    const {readFirstFile} = setUpPicker(platform, [
      {name: 'empty.csv', bytes: Buffer.alloc(0)},
    ]);
    expect(await readFirstFile(file => file.readBytes(0, 0))).toHaveLength(0);
  });

  it('does not call readFiles on cancel', async () => {
    const readFile = jest.fn();
    await setUpPicker(platform, []).readFirstFile(readFile);
    expect(readFile).not.toHaveBeenCalled();
  });
});

it('continues after a short read on Android', async () => {
  const {fileSystem, readFirstFile} = setUpPicker('android', [
    buildRecorderWav(),
  ]);
  const {read} = fileSystem;
  fileSystem.read = (path, length, ...args) =>
    read(path, Math.min(length, 100), ...args);
  expect(await readFirstFile()).toMatchObject({scene: '12A'});
});

it('releases the iOS security scope when readFiles rejects', async () => {
  const {library, readFirstFile} = setUpPicker('ios', [buildRecorderWav()]);
  await expect(
    readFirstFile(() => Promise.reject(new Error('EIO'))),
  ).rejects.toThrow('EIO');
  expect(library.accessedUris.size).toBe(0);
});
