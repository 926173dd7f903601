import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function pickDate(platform, date) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = {onChange: jest.fn(), onClose: jest.fn()};
  render(<DatePicker value="2027-01-09" {...handlers} />);
  fireEvent(screen.root, 'valueChange', {}, date);
  return handlers;
}

it.each(['ios', 'android'])(
  'reports the local calendar date on %s',
  platform => {
    expect(
      pickDate(platform, new Date(2027, 0, 10, 23, 30)).onChange,
    ).toHaveBeenCalledWith('2027-01-10');
  },
);

it('closes the Android dialog after a selection', () => {
  expect(pickDate('android', new Date(2027, 0, 10)).onClose).toHaveBeenCalled();
});

it('keeps the iOS calendar open after a selection', () => {
  expect(pickDate('ios', new Date(2027, 0, 10)).onClose).not.toHaveBeenCalled();
});
