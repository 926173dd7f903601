import {Buffer} from 'buffer';
import {crc32} from '@exodus/bytes/crc.js';
import {MAX_TRACK_COUNT} from '../../constants/limits';
import {
  LCD_BACKLIGHT_LEVELS,
  LED_BRIGHTNESS_LEVELS,
  TIMECODE_MODE,
  TRANSPORT,
} from '../../constants/recorder';
import {
  checkRange,
  createEnumField,
  createIntegerField,
  createStructField,
} from '../binaryFields';

// Both directions of the protocol in docs/bridge-protocol.md.

export const SERVICE_UUID = '7a115a7e-0001-4b52-9d47-5f3c1e6b8a20';
export const COMMAND_UUID = '7a115a7e-0002-4b52-9d47-5f3c1e6b8a20';
export const STATUS_UUID = '7a115a7e-0003-4b52-9d47-5f3c1e6b8a20';

const PROTOCOL_VERSION = 1;
const HEADER_BYTES = 3;
const FRAGMENT_BYTES = 17;
const CHECKSUM_BYTES = 4;
const MAX_TEXT_BYTES = 100;
// A sequence number up to this far behind the last accepted one is a repeated or late message.
const REPLAY_WINDOW = 16;

const UINT16 = createIntegerField(2);
const UINT32 = createIntegerField(4);
const TRACK_NUMBER = createIntegerField(1, 1, MAX_TRACK_COUNT);
const TEXT_LENGTH = createIntegerField(1, 0, MAX_TEXT_BYTES);
const SAMPLE_RATE = createEnumField([44100, 48000, 96000]);
const FRAME_RATE = createEnumField([
  '23.976',
  '24',
  '25',
  '29.97DF',
  '29.97ND',
  '30',
]);
const LED_BRIGHTNESS = createIntegerField(1, 1, LED_BRIGHTNESS_LEVELS.at(-1));
const LCD_BACKLIGHT = createEnumField(LCD_BACKLIGHT_LEVELS);

const TEXT = {
  encode(text) {
    const bytes = Buffer.from(text);
    return [...TEXT_LENGTH.encode(bytes.length), ...bytes];
  },
  decode: readBytes => readBytes(TEXT_LENGTH.decode(readBytes)).toString(),
};

const TRACK_SET = {
  encode: trackIndexes =>
    UINT16.encode(
      trackIndexes.reduce((mask, index) => mask | (1 << (index - 1)), 0),
    ),
  decode(readBytes) {
    const mask = UINT16.decode(readBytes);
    return Array.from({length: MAX_TRACK_COUNT}, (_, bit) => bit + 1).filter(
      index => mask & (1 << (index - 1)),
    );
  },
};

const LEVELS = {
  encode: levelsDb => levelsDb.map(levelDb => -levelDb),
  // `0 - byte`, because `-byte` is -0 at full scale.
  decode: readBytes => [...readBytes(MAX_TRACK_COUNT)].map(byte => 0 - byte),
};

const defineFormat = (code, type, fields = {}, {hasChecksum = false} = {}) => ({
  firstByte: (PROTOCOL_VERSION << 4) | code,
  type,
  body: createStructField(fields),
  hasChecksum,
});

const COMMAND_FORMATS = [
  defineFormat(1, 'record'),
  defineFormat(2, 'stop'),
  defineFormat(3, 'play'),
  defineFormat(4, 'arm', {
    track: TRACK_NUMBER,
    isArmed: createEnumField([false, true]),
  }),
  defineFormat(5, 'sampleRate', {value: SAMPLE_RATE}),
  defineFormat(6, 'frameRate', {value: FRAME_RATE}),
  defineFormat(7, 'ledBrightness', {value: LED_BRIGHTNESS}),
  defineFormat(8, 'lcdBacklight', {value: LCD_BACKLIGHT}),
];

const STATE_FIELDS = {
  transport: createEnumField([
    TRANSPORT.stopped,
    TRANSPORT.recording,
    TRANSPORT.playing,
  ]),
  sampleRate: SAMPLE_RATE,
  frameRate: FRAME_RATE,
  ledBrightness: LED_BRIGHTNESS,
  lcdBacklight: LCD_BACKLIGHT,
  trackCount: TRACK_NUMBER,
  armedTracks: TRACK_SET,
  // The running or latest recording. `number` is 0 before the session's first.
  recording: createStructField({
    sessionId: UINT32,
    number: UINT16,
    frameRate: FRAME_RATE,
    startFrameIndex: UINT32,
    endFrameIndex: UINT32,
    armedTracks: TRACK_SET,
    fileName: TEXT,
  }),
  fileName: TEXT,
};

const TIMECODE_FIELDS = {
  mode: createEnumField([
    TIMECODE_MODE.running,
    TIMECODE_MODE.held,
    TIMECODE_MODE.playback,
  ]),
  frameRate: FRAME_RATE,
  frameIndex: UINT32,
};

const MESSAGE_FORMATS = [
  defineFormat(1, 'state', STATE_FIELDS, {hasChecksum: true}),
  defineFormat(2, 'timecode', TIMECODE_FIELDS, {hasChecksum: true}),
  defineFormat(3, 'meters', {levelsDb: LEVELS}),
];

function getFormat(formats, key, value) {
  const format = formats.find(candidate => candidate[key] === value);
  if (!format) {
    throw new RangeError(`${key} ${value} is not part of the protocol`);
  }
  return format;
}

function decodeBody({type, body}, bytes) {
  let offset = 0;
  const fields = body.decode(byteCount => {
    offset = checkRange(offset + byteCount, 0, bytes.length);
    // On Hermes, `subarray` returns a plain Uint8Array.
    return Buffer.from(bytes.subarray(offset - byteCount, offset));
  });
  checkRange(bytes.length, offset, offset);
  return {type, ...fields};
}

/** `command` is `{type, ...fields}`. Throws RangeError for an invalid command. */
export function encodeCommand(command) {
  const {firstByte, body} = getFormat(COMMAND_FORMATS, 'type', command.type);
  return Buffer.from([firstByte, ...body.encode(command)]);
}

/** Throws RangeError for an invalid packet. */
export function decodeCommand(packet) {
  const format = getFormat(COMMAND_FORMATS, 'firstByte', packet[0]);
  return decodeBody(format, packet.subarray(1));
}

/** Returns the packets of a status `message`, which is `{type, ...fields}`. */
export function encodeMessage(message, sequence) {
  const format = getFormat(MESSAGE_FORMATS, 'type', message.type);
  const bytes = format.body.encode(message);
  if (format.hasChecksum) {
    bytes.push(...UINT32.encode(crc32(Uint8Array.from(bytes))));
  }
  const fragmentCount = Math.ceil(bytes.length / FRAGMENT_BYTES);
  return Array.from({length: fragmentCount}, (_, index) =>
    Buffer.from([
      format.firstByte,
      sequence & 0xff,
      (index << 4) | fragmentCount,
      ...bytes.slice(index * FRAGMENT_BYTES, (index + 1) * FRAGMENT_BYTES),
    ]),
  );
}

export function hasUnsupportedVersion(packet) {
  return packet[0] >> 4 !== PROTOCOL_VERSION;
}

function removeChecksum(bytes) {
  checkRange(bytes.length, CHECKSUM_BYTES, Infinity);
  const body = bytes.subarray(0, -CHECKSUM_BYTES);
  const checksum = bytes.readUInt32LE(body.length);
  if (checksum !== crc32(body)) {
    throw new RangeError(`checksum ${checksum} does not match the body`);
  }
  return body;
}

/** Returns a function that takes the packets of one format and returns each completed message, else null. */
function createReassembler(format) {
  let acceptedSequence = null;
  let partial = null;

  return packet => {
    const [, sequence, fragmentByte] = packet;
    const fragmentCount = fragmentByte & 0x0f;
    const index = checkRange(fragmentByte >> 4, 0, fragmentCount - 1);
    if (
      acceptedSequence !== null &&
      ((acceptedSequence - sequence) & 0xff) < REPLAY_WINDOW
    ) {
      return null;
    }
    if (
      partial?.sequence !== sequence ||
      partial.fragments.length !== fragmentCount
    ) {
      partial = {sequence, fragments: Array(fragmentCount).fill(null)};
    }
    partial.fragments[index] = packet.subarray(HEADER_BYTES);
    if (partial.fragments.includes(null)) {
      return null;
    }

    const bytes = Buffer.concat(partial.fragments);
    partial = null;
    const message = decodeBody(
      format,
      format.hasChecksum ? removeChecksum(bytes) : bytes,
    );
    acceptedSequence = sequence;
    return message;
  };
}

/**
 * Returns the `decodePacket` function of one connection. It returns a message,
 * or null for an incomplete, repeated, late or malformed one.
 */
export function createMessageDecoder() {
  const reassemblers = new Map(
    MESSAGE_FORMATS.map(format => [
      format.firstByte,
      createReassembler(format),
    ]),
  );
  return packet => {
    try {
      return reassemblers.get(packet[0])?.(packet) ?? null;
    } catch (error) {
      if (error instanceof RangeError) {
        return null;
      }
      throw error;
    }
  };
}
