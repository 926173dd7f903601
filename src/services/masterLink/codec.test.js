import {Buffer} from 'buffer';
import fc from 'fast-check';
import {FRAME_RATES} from '../../domain/frameRates';
import {getFramesPerDay} from '../../domain/timecode';
import {decodeMessage, encodeMessage} from './codec';

const anyUint32 = fc.integer({min: 0, max: 2 ** 32 - 1});
const anyId = fc.string({minLength: 1, maxLength: 16});
const anyTimecode = fc.record({
  frameRate: fc.constantFrom(...FRAME_RATES),
  frameIndex: fc.nat(getFramesPerDay('24') - 1),
  phaseMs: fc.nat(255),
});
const anyDevice = fc.record({
  id: anyId,
  name: fc.string({unit: 'binary', maxLength: 8}),
  timecode: anyTimecode,
  ageMs: anyUint32,
  battery: fc.option(fc.nat(100)),
  jamState: fc.constantFrom('off', 'jamming', 'locked'),
});
const anyMessage = fc.oneof(
  ...Object.entries({
    poll: {},
    status: {master: anyDevice, devices: fc.array(anyDevice, {maxLength: 4})},
    setTimecode: {timecode: anyTimecode},
    jam: {isEnabled: fc.boolean(), deviceId: fc.option(anyId)},
    ack: {result: fc.constantFrom('accepted', 'refused')},
  }).map(([type, body]) =>
    fc.record({
      type: fc.constant(type),
      sessionId: anyUint32,
      sequence: anyUint32,
      ...body,
    }),
  ),
);

function buildStatus(deviceFields, deviceCount = 1) {
  const device = {
    id: 'TC-1',
    name: 'Slate',
    timecode: {frameRate: '25', frameIndex: 900000, phaseMs: 12},
    ageMs: 500,
    battery: 82,
    jamState: 'locked',
    ...deviceFields,
  };
  const devices = Array(deviceCount).fill(device);
  return {type: 'status', sessionId: 1, sequence: 2, master: device, devices};
}

const encodeAsHex = message =>
  Buffer.from(encodeMessage(message)).toString('hex');

it('encodes the example of the protocol document', () => {
  expect(
    encodeAsHex({
      type: 'jam',
      sessionId: 0x0a0b0c0d,
      sequence: 7,
      isEnabled: true,
      deviceId: 'TC-0418',
    }),
  ).toBe('5453544d01030a0b0c0d00000007010754432d30343138');
});

it('encodes the fields of a device in the documented order', () => {
  const header = '5453544d 01 01 00000001 00000002';
  const master = '0454432d31 05536c617465 02 000dbba0 0c 000001f4 52 02';
  expect(encodeAsHex(buildStatus({}, 0))).toBe(
    `${header} ${master} 00`.replaceAll(' ', ''),
  );
});

it('decodes every message that it encodes', () => {
  fc.assert(
    fc.property(anyMessage, message => {
      expect(decodeMessage(encodeMessage(message))).toEqual(message);
    }),
  );
});

it('rejects every truncated message', () => {
  fc.assert(
    fc.property(anyMessage, fc.nat(), (message, length) => {
      const bytes = encodeMessage(message);
      expect(decodeMessage(bytes.slice(0, length % bytes.length))).toBeNull();
    }),
  );
});

it('rejects two messages in one datagram', () => {
  const bytes = encodeMessage(buildStatus());
  expect(decodeMessage(Uint8Array.of(...bytes, ...bytes))).toBeNull();
});

it('never throws for a message with a corrupted byte', () => {
  fc.assert(
    fc.property(anyMessage, fc.nat(), fc.nat(255), (message, index, value) => {
      const bytes = encodeMessage(message);
      bytes[index % bytes.length] = value;
      expect(() => decodeMessage(bytes)).not.toThrow();
    }),
  );
});

it.each([
  ['magic number', 0],
  ['version', 4],
  ['type', 5],
])('rejects an unknown %s', (_field, offset) => {
  const bytes = encodeMessage(buildStatus());
  bytes[offset] = 9;
  expect(decodeMessage(bytes)).toBeNull();
});

it.each([
  ['an empty ID', {id: ''}],
  ['a battery above 100', {battery: 101}],
  [
    'a frame index of 24 hours',
    {timecode: {frameRate: '25', frameIndex: 2160000, phaseMs: 0}},
  ],
])('rejects a device with %s', (_title, fields) => {
  expect(decodeMessage(encodeMessage(buildStatus(fields)))).toBeNull();
});

describe('with the longest IDs and names', () => {
  const fields = {id: 'I'.repeat(16), name: 'N'.repeat(32)};

  it('fits 16 devices in a datagram', () => {
    const message = decodeMessage(encodeMessage(buildStatus(fields, 16)));
    expect(message.devices).toHaveLength(16);
  });

  it('rejects a datagram above 1,200 bytes', () => {
    expect(decodeMessage(encodeMessage(buildStatus(fields, 19)))).toBeNull();
  });
});
