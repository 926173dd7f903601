import {act, render, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import ToastHost from '.';

it("does not let the swipe gesture cancel a press on the toast's action", () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => Toast.show({text1: 'Deleted', props: {action: {label: 'Undo'}}}));

  const {onResponderTerminationRequest} = screen.getByLabelText('Undo').props;
  expect(onResponderTerminationRequest()).toBe(false);
});
