import fc from 'fast-check';
import {
  completeEncoderAddress,
  getEncoderAddressError,
  listEncoders,
  parseStream,
} from './encoderAddress';

const buildService = (type, txt) => ({
  type,
  name: 'Cube',
  host: '192.0.2.5',
  port: 8000,
  txt,
});
const listUris = services =>
  listEncoders(services).map(encoder => encoder.stream.uri);

describe('completeEncoderAddress', () => {
  it.each([
    ['192.0.2.5', 'rtsp://192.0.2.5'],
    [' 192. 0.2.5 /stream1 ', 'rtsp://192.0.2.5/stream1'],
    ['RTSP://Cube.local/Stream1', 'rtsp://cube.local/Stream1'],
    ['cube.local/live.M3U8?key=1', 'http://cube.local/live.M3U8?key=1'],
    ['cube.local:443/live.m3u8', 'https://cube.local:443/live.m3u8'],
    ['cube.local:8080', 'http://cube.local:8080'],
  ])('completes "%s" to %s', (text, expected) => {
    expect(
      completeEncoderAddress(text, {encoders: [], isRtspSupported: true}),
    ).toBe(expected);
  });

  it('completes a bare host to HLS without RTSP support', () => {
    expect(
      completeEncoderAddress('cube', {encoders: [], isRtspSupported: false}),
    ).toBe('http://cube');
  });

  it('completes a bare host to a playable stream that the host announces', () => {
    const encoders = listEncoders([
      buildService('rtsp', {}),
      buildService('http', {path: '/live.m3u8'}),
    ]);
    expect(
      completeEncoderAddress('192.0.2.5', {encoders, isRtspSupported: false}),
    ).toBe('http://192.0.2.5:8000/live.m3u8');
  });
});

describe('getEncoderAddressError', () => {
  it.each(['', 'video village'])('asks for an address for "%s"', text => {
    expect(getEncoderAddressError(text)).toMatch(/^Type the encoder’s address/);
  });

  it('names an unsupported scheme', () => {
    expect(getEncoderAddressError('srt://cube')).toMatch(
      /^SRT can’t be played/,
    );
  });
});

it('omits the password and the query from the label of a stream', () => {
  expect(parseStream('rtsp://dit:secret@cube:554/a?key=1').label).toBe(
    'cube:554/a',
  );
});

describe('listEncoders', () => {
  it.each([
    ['rtsp', {}, 'rtsp://192.0.2.5:8000'],
    ['rtsp', {path: 'cam a'}, 'rtsp://192.0.2.5:8000/cam%20a'],
    ['http', {path: '/a.m3u8'}, 'http://192.0.2.5:8000/a.m3u8'],
    ['tdstream', {sm: 'RTSP', sn: 'stream1'}, 'rtsp://192.0.2.5:8000/stream1'],
    ['tdstream', {sm: 'HLS', sn: 'a.m3u8'}, 'http://192.0.2.5:8000/a.m3u8'],
    ['tdstream', {}, 'rtsp://192.0.2.5:8000'],
  ])('reads %s with TXT %j as %s', (type, txt, expected) => {
    expect(listUris([buildService(type, txt)])).toEqual([expected]);
  });

  it('omits a web server without a playlist', () => {
    expect(listUris([buildService('http', {path: '/printer'})])).toEqual([]);
  });

  it('lists a stream once when two service types announce it', () => {
    expect(
      listUris([
        buildService('rtsp', {path: '/stream1'}),
        buildService('tdstream', {sn: 'stream1'}),
      ]),
    ).toHaveLength(1);
  });

  it('keeps the announced host for any TXT record', () => {
    const anyValue = fc.oneof(
      fc.string(),
      fc.constantFrom('rtsp', 'http://other/', '@other/a.m3u8'),
    );
    const anyTxt = fc.dictionary(fc.constantFrom('sm', 'sn', 'path'), anyValue);
    const anyType = fc.constantFrom('http', 'rtsp', 'tdstream');
    fc.assert(
      fc.property(anyType, anyTxt, (type, txt) => {
        for (const uri of listUris([buildService(type, txt)])) {
          expect(uri).toMatch(/^(https?|rtsp):\/\/192\.0\.2\.5:8000($|\/)/);
        }
      }),
      {examples: [['tdstream', {sm: 'http://other/'}]]},
    );
  });
});
