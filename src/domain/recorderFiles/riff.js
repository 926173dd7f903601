import {Buffer} from 'buffer';
import {
  createDamagedError,
  FILE_ERROR,
  RecorderFileError,
} from './RecorderFileError';

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const DS64_BYTES = CHUNK_HEADER_BYTES + 16;
// In an RF64 file, this 32-bit size refers to the 64-bit size in the ds64 chunk.
const SIZE_IN_DS64 = 0xffffffff;
const MAX_CHUNK_COUNT = 64;

/** The bytes read from the start of each chunk. With MAX_CHUNK_COUNT, they bound the cost of a file. */
const MAX_BYTES_BY_CHUNK_ID = new Map([
  ['fmt ', 16],
  ['bext', 346],
  ['iXML', 192 * 1024],
  ['data', 0],
]);

async function readExactly({fileSize, readBytes}, offset, length) {
  const bytes =
    length > 0 && offset + length <= fileSize
      ? await readBytes(offset, length)
      : [];
  if (bytes.length !== length) {
    throw createDamagedError(
      `expected ${length} bytes at offset ${offset}, received ${bytes.length}`,
    );
  }
  return Buffer.from(bytes);
}

const readUint64 = (bytes, offset) =>
  bytes.readUInt32LE(offset) + bytes.readUInt32LE(offset + 4) * 2 ** 32;

/** Resolves `riffSize`, and for RF64 also `dataSize`. */
async function readSizes(file) {
  const header = await readExactly(file, 0, FILE_HEADER_BYTES);
  const formId = header.toString('latin1', 0, 4);
  const formType = header.toString('latin1', 8, 12);
  if (!['RIFF', 'RF64', 'BW64'].includes(formId) || formType !== 'WAVE') {
    throw new RecorderFileError(
      FILE_ERROR.notWav,
      `expected a WAVE header, received 0x${header.toString('hex')}`,
    );
  }
  if (formId === 'RIFF') {
    return {riffSize: header.readUInt32LE(4)};
  }
  const ds64 = await readExactly(file, FILE_HEADER_BYTES, DS64_BYTES);
  if (ds64.toString('latin1', 0, 4) !== 'ds64') {
    throw createDamagedError(`the first chunk of ${formId} must be ds64`);
  }
  return {riffSize: readUint64(ds64, 8), dataSize: readUint64(ds64, 16)};
}

/**
 * Resolves a Map from chunk id to `{size, bytes}` for the `fmt `, `bext`, `iXML`
 * and `data` chunks that the file has. Seeks over the audio and all other chunks.
 */
export async function readMetadataChunks(file) {
  const {riffSize, dataSize = SIZE_IN_DS64} = await readSizes(file);
  const endOffset = CHUNK_HEADER_BYTES + riffSize;
  if (endOffset > file.fileSize) {
    throw createDamagedError(
      `fileSize must be at least ${endOffset}, received ${file.fileSize}`,
    );
  }

  const chunks = new Map();
  let offset = FILE_HEADER_BYTES;
  let chunkCount = 0;
  while (
    offset + CHUNK_HEADER_BYTES <= endOffset &&
    chunks.size < MAX_BYTES_BY_CHUNK_ID.size
  ) {
    chunkCount += 1;
    if (chunkCount > MAX_CHUNK_COUNT) {
      throw createDamagedError(`chunkCount exceeds ${MAX_CHUNK_COUNT}`);
    }
    const header = await readExactly(file, offset, CHUNK_HEADER_BYTES);
    const id = header.toString('latin1', 0, 4);
    const declaredSize = header.readUInt32LE(4);
    const size = declaredSize === SIZE_IN_DS64 ? dataSize : declaredSize;
    const bodyOffset = offset + CHUNK_HEADER_BYTES;
    if (bodyOffset + size > endOffset) {
      throw createDamagedError(
        `the chunk at offset ${offset} with size ${size} ends after offset ${endOffset}`,
      );
    }
    if (MAX_BYTES_BY_CHUNK_ID.has(id) && !chunks.has(id)) {
      const length = Math.min(size, MAX_BYTES_BY_CHUNK_ID.get(id));
      chunks.set(id, {
        size,
        bytes: await readExactly(file, bodyOffset, length),
      });
    }
    // A chunk of odd size is followed by a pad byte.
    offset = bodyOffset + size + (size % 2);
  }
  return chunks;
}
