import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform, Text} from 'react-native';
import Overlay from '.';

function SheetAndDialog({isDialogVisible = false, onCloseSheet}) {
  return (
    <>
      <Overlay isVisible onClose={onCloseSheet}>
        <Text>Sheet</Text>
      </Overlay>
      <Overlay isVisible={isDialogVisible}>
        <Text>Dialog</Text>
      </Overlay>
    </>
  );
}

const emitModalEvent = eventName =>
  fireEvent(screen.UNSAFE_getByType(Modal), eventName);

function openDialogOverSheet(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<SheetAndDialog />);
  emitModalEvent('show');
  screen.rerender(<SheetAndDialog isDialogVisible />);
}

it('does not present a second Modal on iOS before the first is dismissed', () => {
  openDialogOverSheet('ios');
  expect(screen.queryByText('Dialog')).toBeNull();
});

it('presents the second Modal on iOS after the first is dismissed', () => {
  openDialogOverSheet('ios');
  emitModalEvent('dismiss');
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

it('presents the second Modal on Android without a dismiss event', () => {
  openDialogOverSheet('android');
  expect(screen.getByText('Dialog')).toBeOnTheScreen();
});

it('presents the first Modal again when the second closes', () => {
  openDialogOverSheet('android');
  screen.rerender(<SheetAndDialog />);
  expect(screen.getByText('Sheet')).toBeOnTheScreen();
});

it("calls onClose for Android's back button", () => {
  const onClose = jest.fn();
  render(<SheetAndDialog onCloseSheet={onClose} />);
  emitModalEvent('requestClose');
  expect(onClose).toHaveBeenCalled();
});
