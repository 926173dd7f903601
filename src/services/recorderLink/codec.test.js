import {Buffer} from 'buffer';
import fc from 'fast-check';
import {LCD_BACKLIGHT_LEVELS, TRANSPORT} from '../../constants/recorder';
import {FRAME_RATES} from '../../domain/frameRates';
import {SAMPLE_RATES} from '../../domain/sampleRates';
import {
  createMessageDecoder,
  decodeCommand,
  encodeCommand,
  encodeMessage,
} from './codec';

const trackSet = fc.subarray(Array.from({length: 16}, (_, bit) => bit + 1));
const fileName = fc.string({unit: 'binary', maxLength: 25, size: 'max'});
const stateMessage = fc.record({
  type: fc.constant('state'),
  transport: fc.constantFrom(...Object.values(TRANSPORT)),
  sampleRate: fc.constantFrom(...SAMPLE_RATES),
  frameRate: fc.constantFrom(...FRAME_RATES),
  ledBrightness: fc.integer({min: 1, max: 5}),
  lcdBacklight: fc.constantFrom(...LCD_BACKLIGHT_LEVELS),
  trackCount: fc.integer({min: 1, max: 16}),
  armedTracks: trackSet,
  recording: fc.record({
    sessionId: fc.nat(),
    number: fc.nat(0xffff),
    frameRate: fc.constantFrom(...FRAME_RATES),
    startFrameIndex: fc.nat(),
    endFrameIndex: fc.nat(),
    armedTracks: trackSet,
    fileName,
  }),
  fileName,
});

const buildTimecode = frameIndex => ({
  type: 'timecode',
  mode: 'running',
  frameRate: '25',
  frameIndex,
});

function decodePackets(packets) {
  return packets.map(createMessageDecoder()).filter(Boolean);
}

describe('commands', () => {
  const examples = [
    ['11', {type: 'record'}],
    ['12', {type: 'stop'}],
    ['13', {type: 'play'}],
    ['141001', {type: 'arm', track: 16, isArmed: true}],
    ['1502', {type: 'sampleRate', value: 96000}],
    ['1603', {type: 'frameRate', value: '29.97DF'}],
    ['1702', {type: 'ledBrightness', value: 2}],
    ['1801', {type: 'lcdBacklight', value: 'low'}],
  ];

  it.each(examples)('encodes %s from %j', (hex, command) => {
    expect(encodeCommand(command).toString('hex')).toBe(hex);
  });

  it.each(examples)('decodes %s to %j', (hex, command) => {
    expect(decodeCommand(Buffer.from(hex, 'hex'))).toEqual(command);
  });

  it.each([
    {type: 'format'},
    {type: 'arm', track: 17, isArmed: true},
    {type: 'ledBrightness', value: 0},
    {type: 'ledBrightness', value: 6},
    {type: 'sampleRate', value: 192000},
  ])('rejects %j', command => {
    expect(() => encodeCommand(command)).toThrow(RangeError);
  });
});

describe('status messages', () => {
  it('decodes the timecode example of the protocol document', () => {
    const packet = Buffer.from('1200010002a0bb0d007a84ccfa', 'hex');

    expect(decodePackets([packet])).toEqual([buildTimecode(900_000)]);
  });

  it('decodes the state example of the protocol document', () => {
    const packets = [
      '110003010102030206030078563412010002a0bb',
      '1100130d000000000003000654312e5741560654',
      '110023312e574156b135c0ff',
    ].map(hex => Buffer.from(hex, 'hex'));

    expect(decodePackets(packets)).toEqual([
      {
        type: 'state',
        transport: 'recording',
        sampleRate: 48000,
        frameRate: '25',
        ledBrightness: 3,
        lcdBacklight: 'high',
        trackCount: 6,
        armedTracks: [1, 2],
        recording: {
          sessionId: 0x12345678,
          number: 1,
          frameRate: '25',
          startFrameIndex: 900_000,
          endFrameIndex: 0,
          armedTracks: [1, 2],
          fileName: 'T1.WAV',
        },
        fileName: 'T1.WAV',
      },
    ]);
  });

  it('fits 16 meters into one packet', () => {
    const levelsDb = Array(16).fill(-20);

    expect(encodeMessage({type: 'meters', levelsDb}, 0)).toHaveLength(1);
  });

  it('keeps every packet within 20 bytes', () => {
    fc.assert(
      fc.property(stateMessage, message =>
        encodeMessage(message, 0).every(packet => packet.length <= 20),
      ),
    );
  });

  it('decodes a state once from repeated fragments in any order', () => {
    const shuffledState = stateMessage.chain(message => {
      const packets = [
        ...encodeMessage(message, 7),
        ...encodeMessage(message, 7),
      ];
      return fc.tuple(
        fc.constant(message),
        fc.shuffledSubarray(packets, {minLength: packets.length}),
      );
    });

    fc.assert(
      fc.property(shuffledState, ([message, packets]) => {
        expect(decodePackets(packets)).toEqual([message]);
      }),
    );
  });

  it('discards a state with a corrupted byte', () => {
    fc.assert(
      fc.property(
        stateMessage,
        fc.nat(),
        fc.nat(),
        fc.integer({min: 1, max: 255}),
        (message, packetIndex, byteIndex, mask) => {
          const packets = encodeMessage(message, 0);
          const packet = packets[packetIndex % packets.length];
          packet[byteIndex % packet.length] ^= mask;

          expect(decodePackets(packets)).toEqual([]);
        },
      ),
    );
  });

  it('decodes the next state after a lost fragment', () => {
    const [message] = fc.sample(stateMessage, 1);
    const packets = [
      ...encodeMessage(message, 0).slice(1),
      ...encodeMessage(message, 1),
    ];

    expect(decodePackets(packets)).toEqual([message]);
  });

  it('discards a message that arrives after a newer one', () => {
    const packets = [
      ...encodeMessage(buildTimecode(2), 2),
      ...encodeMessage(buildTimecode(1), 1),
    ];

    expect(decodePackets(packets)).toEqual([buildTimecode(2)]);
  });

  it('accepts sequence number 0 after 255', () => {
    const packets = [
      ...encodeMessage(buildTimecode(1), 255),
      ...encodeMessage(buildTimecode(2), 0),
    ];

    expect(decodePackets(packets)).toHaveLength(2);
  });
});
