import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFileStorage} from '.';

const FILE_PATH = 'projects/project-1/documents/script.pdf';

describe.each(['ios', 'android'])('on %s', platform => {
  let fileSystem;
  let fileStorage;

  async function importText(text, filePath = FILE_PATH) {
    await fileSystem.writeFile('/tmp/source', text, 'utf8');
    await fileStorage.importFile('/tmp/source', filePath);
  }

  const readText = absolutePath => fileSystem.getBytes(absolutePath).toString();

  beforeEach(async () => {
    fileSystem = createFakeFileSystem({platform});
    fileStorage = createFileStorage(fileSystem);
    await importText('%PDF-1.7');
  });

  it('moves an imported file into the documents directory', () => {
    expect([...fileSystem.files.keys()]).toEqual([`/documents/${FILE_PATH}`]);
  });

  it('replaces an existing file at import', async () => {
    await importText('%PDF-2.0');

    expect(readText(fileStorage.getAbsolutePath(FILE_PATH))).toBe('%PDF-2.0');
  });

  it('reads the size of a file', async () => {
    expect(await fileStorage.getFileSize(FILE_PATH)).toBe(8);
  });

  it('reads the first bytes of a file', async () => {
    expect(String(await fileStorage.readFileHeader(FILE_PATH, 5))).toBe(
      '%PDF-',
    );
  });

  it('deletes a directory with its files', async () => {
    await fileStorage.deletePath('projects/project-1');

    expect(await fileStorage.hasFile(FILE_PATH)).toBe(false);
  });

  it('accepts the deletion of a missing path', async () => {
    await expect(
      fileStorage.deletePath('projects/project-2'),
    ).resolves.toBeUndefined();
  });

  it('lists files at any depth', async () => {
    await importText('memo', 'projects/project-2/memo.m4a');

    expect(await fileStorage.listFiles('projects')).toEqual([
      FILE_PATH,
      'projects/project-2/memo.m4a',
    ]);
  });

  it('lists no file in a missing directory', async () => {
    expect(await fileStorage.listFiles('projects/project-2')).toEqual([]);
  });

  it('lists only direct subdirectories', async () => {
    await importText('text', 'projects/file.txt');

    expect(await fileStorage.listDirectories('projects')).toEqual([
      'projects/project-1',
    ]);
  });

  it('exports a copy over an earlier export of the same name', async () => {
    await fileStorage.exportText('earlier', 'Day_1.pdf');

    const exportPath = await fileStorage.exportFile(FILE_PATH, 'Day_1.pdf');

    expect(exportPath).toBe('/caches/exports/Day_1.pdf');
    expect(readText(exportPath)).toBe('%PDF-1.7');
    expect(await fileStorage.hasFile(FILE_PATH)).toBe(true);
  });

  it('exports text as UTF-8', async () => {
    expect(readText(await fileStorage.exportText('Inés 🎬', 'Day_1.csv'))).toBe(
      'Inés 🎬',
    );
  });
});
