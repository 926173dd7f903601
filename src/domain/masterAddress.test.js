import {parseMasterAddress} from './masterAddress';

it.each([
  ['192.0.2.40', {host: '192.0.2.40', port: 47800}],
  [' UDP://Master.local:5000 ', {host: 'master.local', port: 5000}],
])('parses "%s"', (text, expected) => {
  expect(parseMasterAddress(text)).toEqual(expected);
});

it.each(['', 'http://master', 'master/status', 'user@master', '[::1]'])(
  'rejects "%s"',
  text => {
    expect(parseMasterAddress(text)).toBeNull();
  },
);
