import {Buffer} from 'buffer';
import {createId} from '../../domain/records';
import {pickFiles} from '../documentPicker/pickFiles';
import {convertFileUriToPath, isFileUri} from '../fileUri';

// On Android, `read` clamps a larger position and resolves the wrong bytes.
const MAX_ANDROID_READ_POSITION = 2 ** 31 - 1;
// Most recorders put all metadata first, so one native call serves most files.
const HEADER_BYTES = 16 * 1024;

/**
 * Picks files and reads them without a copy, over the APIs of @react-native-documents/picker
 * (`library`), @dr.pogodin/react-native-fs and react-native-blob-util (`sliceFile`).
 */
export function createRecorderFilePicker({library, fileSystem, sliceFile}) {
  async function readBase64Slice(uri, offset, length) {
    const slicePath = `${fileSystem.CachesDirectoryPath}/${createId()}.slice`;
    try {
      await sliceFile(uri, slicePath, offset, offset + length);
      return await fileSystem.read(slicePath, length, 0, 'base64');
    } finally {
      if (await fileSystem.exists(slicePath)) {
        await fileSystem.unlink(slicePath);
      }
    }
  }

  function readBase64(uri, offset, length) {
    if (isFileUri(uri)) {
      return fileSystem.read(
        convertFileUriToPath(uri),
        length,
        offset,
        'base64',
      );
    }
    return offset > MAX_ANDROID_READ_POSITION
      ? readBase64Slice(uri, offset, length)
      : fileSystem.read(uri, length, offset, 'base64');
  }

  // Android can return fewer bytes than requested. A length of 0, which iOS reads as "to the end", makes no call.
  async function readRange(uri, offset, length) {
    const parts = [];
    let byteCount = 0;
    while (byteCount < length && parts.at(-1)?.length !== 0) {
      const base64 = await readBase64(
        uri,
        offset + byteCount,
        length - byteCount,
      );
      parts.push(Buffer.from(base64, 'base64'));
      byteCount += parts.at(-1).length;
    }
    return Buffer.concat(parts);
  }

  function openFiles(pickedFiles) {
    // Files are read one at a time, so one header is enough.
    let header = null;

    async function readBytes({uri, size}, offset, length) {
      if (offset + length > HEADER_BYTES) {
        return readRange(uri, offset, length);
      }
      if (header?.uri !== uri) {
        const bytes = await readRange(uri, 0, Math.min(size, HEADER_BYTES));
        header = {uri, bytes};
      }
      return header.bytes.subarray(offset, offset + length);
    }

    return pickedFiles.map(file => ({
      name: file.name ?? '',
      fileSize: file.size,
      readBytes: (offset, length) => readBytes(file, offset, length),
    }));
  }

  return {
    /**
     * Opens the system's picker, then calls `readFiles` with `[{name, fileSize, readBytes}]`;
     * the files are readable until it settles. Does not call it on cancel.
     * `fileSize` is null when an Android document provider does not report it.
     */
    async withPickedFiles(readFiles) {
      const pickedFiles = await pickFiles(library, {
        // The default mode copies each file on iOS.
        mode: 'open',
        allowMultiSelection: true,
        // Android providers disagree on the media types of WAV and CSV.
        type: [library.types.allFiles],
      });
      if (pickedFiles.length === 0) {
        return;
      }
      try {
        await readFiles(openFiles(pickedFiles));
      } finally {
        await library.releaseSecureAccess(pickedFiles.map(({uri}) => uri));
      }
    },
  };
}
