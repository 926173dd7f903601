import {formatTimecodeInput} from './timecodeInput';

it.each([
  ['1', '1'],
  ['100', '10:0'],
  ['10:00:001', '10:00:00:1'],
])('inserts colons into %j', (text, expected) => {
  expect(formatTimecodeInput(text)).toBe(expected);
});

it.each(['10.00.00.12', '10:00:00;12', '10000012', ' 10 00 00 12 '])(
  'normalizes pasted %j',
  text => {
    expect(formatTimecodeInput(text)).toBe('10:00:00:12');
  },
);

it('removes a trailing colon after a backspace', () => {
  expect(formatTimecodeInput('10:00:00:')).toBe('10:00:00');
});

it('ignores a ninth digit at the end', () => {
  expect(formatTimecodeInput('10:00:00:123')).toBe('10:00:00:12');
});

it('shifts no digits during an edit in the middle', () => {
  expect(formatTimecodeInput('10:2:30:12')).toBe('10:2:30:12');
});
