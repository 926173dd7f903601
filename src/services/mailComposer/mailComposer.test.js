import {createFakeFileSystem} from '../../../test/fakes/fileSystem';
import {createFakeShareLibrary} from '../../../test/fakes/shareLibrary';
import {createFileStorage} from '../fileStorage';
import {createMailComposer} from '.';

const FILE_NAMES = [
  'Night Run - Day 12.pdf',
  '100%25 #1?.pdf',
  'Ночь 夜 ليل.pdf',
  'Dr. No.pdf',
];
const MAIL = {subject: 'Sound report', body: '25 takes'};

describe.each(['ios', 'android'])('on %s', platform => {
  async function createScenario(fileName = 'Report.pdf') {
    const fileSystem = createFakeFileSystem({platform});
    const library = createFakeShareLibrary({fileSystem, platform});
    const fileStorage = createFileStorage(fileSystem);
    return {
      library,
      composer: createMailComposer(library),
      file: {
        absolutePath: await fileStorage.exportText('%PDF-', fileName),
        mimeType: 'application/pdf',
      },
    };
  }

  it.each(FILE_NAMES)('attaches %s to a mail by that name', async fileName => {
    const {library, composer, file} = await createScenario(fileName);
    await composer.composeMail({...file, ...MAIL});
    expect(library.presentations).toMatchObject([
      {target: 'mail', attachment: {fileName}},
    ]);
  });

  it.each(FILE_NAMES)('shares %s by that name', async fileName => {
    const {library, composer, file} = await createScenario(fileName);
    await composer.shareFile({...file, title: fileName});
    expect(library.presentations).toMatchObject([
      {target: 'shareSheet', attachment: {fileName}},
    ]);
  });

  it('encodes every character that hides the extension from Android', async () => {
    const {library, composer, file} = await createScenario("It's On!~.pdf");
    await composer.composeMail({...file, ...MAIL});
    expect(library.presentations[0].options.url).toBe(
      'file:///caches/exports/It%27s%20On%21%7E.pdf',
    );
  });

  it('passes the recipient, subject and body', async () => {
    const {library, composer, file} = await createScenario();
    await composer.composeMail({...file, ...MAIL, recipient: 'a@example.com'});
    expect(library.presentations[0].options).toMatchObject({
      email: 'a@example.com',
      subject: 'Sound report',
      message: '25 takes',
    });
  });

  it('omits an empty recipient', async () => {
    const {library, composer, file} = await createScenario();
    await composer.composeMail({...file, ...MAIL, recipient: ''});
    expect(library.presentations[0].options).not.toHaveProperty('email');
  });

  it('opens the share sheet when there is no mail account', async () => {
    const {library, composer, file} = await createScenario();
    library.hasMailAccount = false;
    await composer.composeMail({...file, ...MAIL});
    expect(library.presentations).toMatchObject([
      {target: 'shareSheet', attachment: {fileName: 'Report.pdf'}},
    ]);
  });

  it('shares a link without an attachment', async () => {
    const {library, composer} = await createScenario();
    const url = 'https://reports.example.com/files/abc';
    await composer.shareLink({url, title: 'Sound report'});
    expect(library.presentations).toMatchObject([
      {target: 'shareSheet', options: {url}, attachment: null},
    ]);
  });
});
