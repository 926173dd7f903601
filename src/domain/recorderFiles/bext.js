import {Buffer} from 'buffer';
import {parseClockSeconds, parseDate} from './fieldValues';
import {createDamagedError} from './RecorderFileError';
import {decodeUtf8} from './text';

// Byte offsets in the chunk (EBU Tech 3285).
const DESCRIPTION_END = 256;
const DATE_OFFSET = 320;
const TIME_OFFSET = 330;
const TIME_REFERENCE_OFFSET = 338;
const TIME_REFERENCE_END = 346;

// `sSCENE=12A`. The lower-case prefix depends on the maker.
const DESCRIPTION_LINE_PATTERN = /^[a-z]?([A-Z]+\d*)=(.*)$/gm;
const TRACK_KEY_PATTERN = /^TRK(\d+)$/;

/** Combines two 32-bit words, which some recorders write as signed numbers, into a BigInt. */
export function combineWords(highWord, lowWord) {
  const toUnsigned = word => BigInt(word >>> 0);
  return (toUnsigned(highWord) << 32n) + toUnsigned(lowWord);
}

/**
 * Description values are decoded on demand: the 256-byte limit can split a
 * character, which must not reject a file whose iXML has the whole text.
 * `timeReference` is the number of samples since midnight.
 */
export function parseBext(bytes) {
  if (bytes.length < TIME_REFERENCE_END) {
    throw createDamagedError(
      `bext must have at least ${TIME_REFERENCE_END} bytes, received ${bytes.length}`,
    );
  }
  const [description] = bytes
    .toString('latin1', 0, DESCRIPTION_END)
    .split('\0');
  const rawValues = new Map(
    [...description.matchAll(DESCRIPTION_LINE_PATTERN)].map(
      ([, key, rawValue]) => [key, rawValue],
    ),
  );
  const getText = key =>
    decodeUtf8(Buffer.from(rawValues.get(key) ?? '', 'latin1')).trim();

  return {
    date: parseDate(bytes.toString('latin1', DATE_OFFSET, TIME_OFFSET)),
    clockSeconds: parseClockSeconds(
      bytes.toString('latin1', TIME_OFFSET, TIME_REFERENCE_OFFSET),
    ),
    timeReference: combineWords(
      bytes.readUInt32LE(TIME_REFERENCE_OFFSET + 4),
      bytes.readUInt32LE(TIME_REFERENCE_OFFSET),
    ),
    getText,
    listTracks: () =>
      [...rawValues.keys()]
        .map(key => TRACK_KEY_PATTERN.exec(key))
        .filter(Boolean)
        .map(([key, index]) => ({index: Number(index), name: getText(key)})),
  };
}
