import fc from 'fast-check';
import {formatNetworkAddress, parseNetworkAddress} from './networkAddress';

it('parses every part of an address', () => {
  expect(parseNetworkAddress('RTSP://dit:Pw@Cube.local:554/A?b=1')).toEqual({
    scheme: 'rtsp',
    userInfo: 'dit:Pw',
    host: 'cube.local',
    port: 554,
    path: '/A?b=1',
  });
});

it('parses a bare host', () => {
  expect(parseNetworkAddress('192.0.2.20')).toEqual({
    scheme: null,
    userInfo: null,
    host: '192.0.2.20',
    port: null,
    path: '',
  });
});

it.each([
  [' 192. 0. 2. 20 : 8554 ', '192.0.2.20:8554'],
  ['http: //cube.local /live', 'http://cube.local/live'],
  ['cube.local.', 'cube.local'],
  ['[::1]:8000', '[::1]:8000'],
])('normalizes "%s" to %s', (text, expected) => {
  expect(formatNetworkAddress(parseNetworkAddress(text))).toBe(expected);
});

it.each([
  '',
  'video village',
  '192.0.2',
  '192.0.2.256',
  '192.0.2.020',
  'cube..local',
  'cube:0',
  'cube:65536',
  'cube:port',
  'http://',
  'http://a\\@b',
  '[1]',
])('rejects "%s"', text => {
  expect(parseNetworkAddress(text)).toBeNull();
});

it('rejects an address above the length limit', () => {
  expect(parseNetworkAddress(`cube/${'a'.repeat(500)}`)).toBeNull();
});

it('parses its own output to the same address', () => {
  const anyText = fc.oneof(fc.string(), fc.webUrl(), fc.ipV4(), fc.domain());
  fc.assert(
    fc.property(anyText, text => {
      const address = parseNetworkAddress(text);
      fc.pre(address !== null);
      expect(parseNetworkAddress(formatNetworkAddress(address))).toEqual(
        address,
      );
    }),
  );
});
