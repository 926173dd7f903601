import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import Banner from './Banner';
import FieldMessage from './FieldMessage';

const listAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});

it("announces a field's error", () => {
  render(<FieldMessage error="Type a scene." />);
  expect(listAnnouncements()).toEqual(['Type a scene.']);
});

it("does not announce a field's hint", () => {
  render(<FieldMessage hint="Optional" />);
  expect(listAnnouncements()).toEqual([]);
});

it('announces each message of a banner once', () => {
  render(<Banner message="Reconnecting…" />);
  screen.rerender(<Banner message="Reconnecting…" />);
  screen.rerender(<Banner message="Recorder disconnected" />);
  expect(listAnnouncements()).toEqual([
    'Reconnecting…',
    'Recorder disconnected',
  ]);
});
