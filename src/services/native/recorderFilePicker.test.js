import BlobUtil from 'react-native-blob-util';
import {createNativeRecorderFilePicker} from './recorderFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  read: async () => 'AAAA',
}));
jest.mock('@react-native-documents/picker', () => ({
  types: {allFiles: '*/*'},
  pick: async () => [{uri: 'content://card/1', name: 'a.wav', size: 4e9}],
  releaseSecureAccess: async () => null,
}));
jest.mock('react-native-blob-util', () => ({fs: {slice: jest.fn()}}));

it('slices a content URI with blob-util beyond 2 GiB', async () => {
  await createNativeRecorderFilePicker().withPickedFiles(([file]) =>
    file.readBytes(3e9, 3),
  );
  expect(BlobUtil.fs.slice).toHaveBeenCalledWith(
    'content://card/1',
    expect.stringMatching(/^\/caches\//),
    3e9,
    3e9 + 3,
  );
});
