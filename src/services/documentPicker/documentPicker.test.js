import {Buffer} from 'buffer';
import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFakePickerLibrary} from '../../../test/fakes/pickerLibrary';
import {MAX_DOCUMENT_BYTES} from '../../constants/limits';
import {createFileStorage} from '../fileStorage';
import {createDocumentPicker} from '.';

const FILE_PATH = 'projects/project-1/documents/document-1.pdf';
const ABSOLUTE_PATH = `/documents/${FILE_PATH}`;
const PDF_BYTES = Buffer.from('%PDF-1.7\n');
const PNG_BYTES = Buffer.from('89504e470d0a1a0a', 'hex');

const isOriginal = path => path.startsWith('content://');

function createScenario(platform, file) {
  const fileSystem = createFakeFileSystem({platform});
  const library = createFakePickerLibrary({fileSystem, platform});
  library.selectedFiles = [{name: 'Sides.pdf', bytes: PDF_BYTES, ...file}];
  const picker = createDocumentPicker({
    library,
    fileSystem,
    fileStorage: createFileStorage(fileSystem),
  });
  return {
    fileSystem,
    library,
    importPdf: () => picker.importPdf(FILE_PATH),
    listAppFiles: () =>
      [...fileSystem.files.keys()].filter(path => !isOriginal(path)),
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  it.each([
    'SIDES.PDF',
    '100% final.pdf',
    'a%20b.pdf',
    '台本.pdf',
    'sides',
    null,
  ])('imports a PDF named %s', async name => {
    const {fileSystem, importPdf} = createScenario(platform, {name});
    expect(await importPdf()).toEqual({fileName: name});
    expect(fileSystem.getBytes(ABSOLUTE_PATH)).toEqual(PDF_BYTES);
  });

  it('accepts other bytes before the signature', async () => {
    const bytes = Buffer.concat([Buffer.alloc(1000), PDF_BYTES]);
    const {importPdf} = createScenario(platform, {bytes});
    expect(await importPdf()).toEqual({fileName: 'Sides.pdf'});
  });

  it('leaves no intermediate copy after an import', async () => {
    const {fileSystem, importPdf, listAppFiles} = createScenario(platform);
    await importPdf();
    expect(listAppFiles()).toEqual([ABSOLUTE_PATH]);
    expect(await fileSystem.readDir('/caches')).toEqual([]);
  });

  it('accepts a file of exactly MAX_DOCUMENT_BYTES', async () => {
    const {importPdf} = createScenario(platform, {size: MAX_DOCUMENT_BYTES});
    expect(await importPdf()).toEqual({fileName: 'Sides.pdf'});
  });

  it.each([
    ['notPdf', {bytes: PNG_BYTES}],
    ['empty', {bytes: Buffer.alloc(0)}],
    ['tooLarge', {size: MAX_DOCUMENT_BYTES + 1}],
  ])('rejects with %s and leaves no file', async (reason, file) => {
    const {importPdf, listAppFiles} = createScenario(platform, file);
    await expect(importPdf()).rejects.toMatchObject({
      reason,
      fileName: 'Sides.pdf',
    });
    expect(listAppFiles()).toEqual([]);
  });

  it('rejects with copyFailed and leaves no file on a full disk', async () => {
    const {fileSystem, importPdf, listAppFiles} = createScenario(platform);
    fileSystem.isDiskFull = true;
    await expect(importPdf()).rejects.toMatchObject({reason: 'copyFailed'});
    expect(listAppFiles()).toEqual([]);
  });

  it('resolves null on cancel', async () => {
    const {library, importPdf} = createScenario(platform);
    library.selectedFiles = [];
    expect(await importPdf()).toBeNull();
  });

  it('resolves null while another picker is open', async () => {
    const {importPdf} = createScenario(platform);
    expect(await Promise.all([importPdf(), importPdf()])).toEqual([
      {fileName: 'Sides.pdf'},
      null,
    ]);
  });
});

describe('with an Android provider that reports no size', () => {
  it('validates the size of the copy', async () => {
    const {fileSystem, importPdf} = createScenario('android', {size: null});
    fileSystem.stat = async () => ({size: MAX_DOCUMENT_BYTES + 1});
    await expect(importPdf()).rejects.toMatchObject({reason: 'tooLarge'});
  });

  it('deletes the file that a failed copy leaves in the cache', async () => {
    const {importPdf, listAppFiles} = createScenario('android', {
      size: null,
      bytes: Buffer.alloc(0),
    });
    await expect(importPdf()).rejects.toMatchObject({reason: 'copyFailed'});
    expect(listAppFiles()).toEqual([]);
  });
});

it.each(['content://documents/1', 'file:///storage/Download/photo.pdf'])(
  'keeps the rejected original at %s',
  async uri => {
    const {fileSystem, library, importPdf} = createScenario('android');
    const originalPath = uri.replace('file://', '');
    fileSystem.files.set(originalPath, Buffer.alloc(0));
    library.pick = async () => [{uri, name: 'photo.pdf', size: 0}];
    await expect(importPdf()).rejects.toMatchObject({reason: 'empty'});
    expect(fileSystem.files.has(originalPath)).toBe(true);
  },
);
