// The wire format of docs/master-protocol.md. Integers are big-endian.

import {Buffer} from 'buffer';
import {getFramesPerDay} from '../../domain/timecode';
import {checkRange, createEnumField} from '../binaryFields';

const MAGIC = 0x5453544d; // "TSTM"
const VERSION = 1;
const MAX_DATAGRAM_BYTES = 1200;
const MAX_ID_BYTES = 16;
const MAX_NAME_BYTES = 32;
const NO_BATTERY = 255;

// The code of each value is its index.
const MESSAGE_TYPES = ['poll', 'status', 'setTimecode', 'jam', 'ack'];
const FRAME_RATES = ['23.976', '24', '25', '29.97DF', '29.97ND', '30'];
const JAM_STATES = ['off', 'jamming', 'locked'];
const RESULTS = ['accepted', 'refused'];
const BOOLEANS = [false, true];

function encodeUint32(value) {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return [...buffer];
}

const encodeEnum = (values, value) => createEnumField(values).encode(value)[0];

function encodeString(text, maxByteCount) {
  const bytes = Buffer.from(text, 'utf8');
  return [checkRange(bytes.length, 0, maxByteCount), ...bytes];
}

const encodeTimecode = ({frameRate, frameIndex, phaseMs}) => [
  encodeEnum(FRAME_RATES, frameRate),
  ...encodeUint32(frameIndex),
  phaseMs,
];

const encodeDevice = device => [
  ...encodeString(device.id, MAX_ID_BYTES),
  ...encodeString(device.name, MAX_NAME_BYTES),
  ...encodeTimecode(device.timecode),
  ...encodeUint32(device.ageMs),
  device.battery ?? NO_BATTERY,
  encodeEnum(JAM_STATES, device.jamState),
];

const BODY_ENCODERS = {
  poll: () => [],
  status: ({master, devices}) => [
    ...encodeDevice(master),
    devices.length,
    ...devices.flatMap(encodeDevice),
  ],
  setTimecode: ({timecode}) => encodeTimecode(timecode),
  jam: ({isEnabled, deviceId}) => [
    encodeEnum(BOOLEANS, isEnabled),
    ...encodeString(deviceId ?? '', MAX_ID_BYTES),
  ],
  ack: ({result}) => [encodeEnum(RESULTS, result)],
};

/** Each read throws RangeError past the end of `buffer`, or for a value out of range. */
function createReader(buffer) {
  let offset = 0;
  function readBytes(byteCount) {
    const start = offset;
    offset = checkRange(start + byteCount, 0, buffer.length);
    return buffer.slice(start, offset);
  }
  const readUint8 = () => readBytes(1)[0];
  return {
    readUint8,
    readUint32: () => readBytes(4).readUInt32BE(0),
    readEnum: values => createEnumField(values).decode(readBytes),
    readString: (minByteCount, maxByteCount) =>
      readBytes(checkRange(readUint8(), minByteCount, maxByteCount)).toString(
        'utf8',
      ),
    isAtEnd: () => offset === buffer.length,
  };
}

function readTimecode(reader) {
  const frameRate = reader.readEnum(FRAME_RATES);
  const frameIndex = reader.readUint32();
  checkRange(frameIndex, 0, getFramesPerDay(frameRate) - 1);
  return {frameRate, frameIndex, phaseMs: reader.readUint8()};
}

function readBattery(reader) {
  const value = reader.readUint8();
  return value === NO_BATTERY ? null : checkRange(value, 0, 100);
}

const readDevice = reader => ({
  id: reader.readString(1, MAX_ID_BYTES),
  name: reader.readString(0, MAX_NAME_BYTES),
  timecode: readTimecode(reader),
  ageMs: reader.readUint32(),
  battery: readBattery(reader),
  jamState: reader.readEnum(JAM_STATES),
});

const BODY_READERS = {
  poll: () => ({}),
  status: reader => ({
    master: readDevice(reader),
    devices: Array.from({length: reader.readUint8()}, () => readDevice(reader)),
  }),
  setTimecode: reader => ({timecode: readTimecode(reader)}),
  jam: reader => ({
    isEnabled: reader.readEnum(BOOLEANS),
    deviceId: reader.readString(0, MAX_ID_BYTES) || null,
  }),
  ack: reader => ({result: reader.readEnum(RESULTS)}),
};

function readMessage(reader) {
  if (reader.readUint32() !== MAGIC || reader.readUint8() !== VERSION) {
    return null;
  }
  const type = reader.readEnum(MESSAGE_TYPES);
  const message = {
    type,
    sessionId: reader.readUint32(),
    sequence: reader.readUint32(),
    ...BODY_READERS[type](reader),
  };
  return reader.isAtEnd() ? message : null;
}

/** `message` is `{type, sessionId, sequence}` and the fields of its type. */
export function encodeMessage(message) {
  return Uint8Array.from([
    ...encodeUint32(MAGIC),
    VERSION,
    encodeEnum(MESSAGE_TYPES, message.type),
    ...encodeUint32(message.sessionId),
    ...encodeUint32(message.sequence),
    ...BODY_ENCODERS[message.type](message),
  ]);
}

/** Returns null unless `bytes` is exactly one valid message of this version. */
export function decodeMessage(bytes) {
  if (bytes.length > MAX_DATAGRAM_BYTES) {
    return null;
  }
  try {
    return readMessage(createReader(Buffer.from(bytes)));
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
