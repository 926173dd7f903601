import {getServerAddressError, toServerUrl} from './serverAddress';

const RELEASE = {isDebugBuild: false};
const DEBUG = {isDebugBuild: true};
const LOCAL_ADDRESSES = [
  'http://localhost:8000',
  'http://127.0.0.1:8000',
  'http://[::1]:8000',
  'http://10.0.2.2:8000',
  'http://172.16.0.4',
  'http://172.31.255.1',
  'http://192.168.1.20',
  'http://cart.local',
];

it.each([
  ['reports.example.com', 'https://reports.example.com'],
  [' HTTPS://Reports.Example.com/ ', 'https://reports.example.com'],
  ['example.com:8443/Sound//', 'https://example.com:8443/Sound'],
])('accepts %j as %s', (text, expectedUrl) => {
  expect(getServerAddressError(text, RELEASE)).toBeNull();
  expect(toServerUrl(text)).toBe(expectedUrl);
});

it.each([
  '',
  'two words',
  'mixer@example.com',
  'https://example.com?key=1',
  'https://example.com/#top',
  'http://127.0.0.1@example.com',
])('rejects the malformed address %j', text => {
  expect(getServerAddressError(text, DEBUG)).toMatch(/^Type an address/);
});

it.each(LOCAL_ADDRESSES)('accepts %s in a debug build', text => {
  expect(getServerAddressError(text, DEBUG)).toBeNull();
});

it.each(LOCAL_ADDRESSES)('rejects %s in a release build', text => {
  expect(getServerAddressError(text, RELEASE)).toMatch(/^Use an https/);
});

it.each([
  'http://example.com',
  'http://172.32.0.1',
  'http://192.0.2.1',
  'http://10.0.0.1.example.com',
  'http://localhost.example.com',
  'ftp://127.0.0.1',
])('rejects %s in a debug build', text => {
  expect(getServerAddressError(text, DEBUG)).toMatch(/^Use an https/);
});
