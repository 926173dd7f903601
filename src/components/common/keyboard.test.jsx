import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import Toast from 'react-native-toast-message';
import {advanceTime} from '../../../test/interactions';
import {VIEWPORTS} from '../../../test/viewports';
import Header from './Header';
import Screen from './Screen';
import Sheet from './Sheet';
import TextField from './TextField';
import ToastHost from './ToastHost';

const KEYBOARD_HEIGHT = 220;

function setViewport(viewport) {
  const size = {...VIEWPORTS[viewport], scale: 2, fontScale: 1};
  Dimensions.set({window: size, screen: size});
}

/** `change` is 'Show' or 'Hide'. Android has no `keyboardWill…` events. */
async function emitKeyboardEvent(change) {
  const screenY = Dimensions.get('window').height - KEYBOARD_HEIGHT;
  const prefix = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
  await act(async () =>
    DeviceEventEmitter.emit(prefix + change, {
      endCoordinates: {height: KEYBOARD_HEIGHT, screenY},
    }),
  );
}

/** Returns the host view that the screen pads for the keyboard. */
function renderScreen(children) {
  render(<Screen>{children}</Screen>);
  const [hostView] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)[0]
    .findAllByType('View');
  fireEvent(hostView, 'layout', {
    persist() {},
    nativeEvent: {layout: {y: 0, ...VIEWPORTS.phone}},
  });
  return hostView;
}

beforeEach(() => {
  jest.useFakeTimers();
  setViewport('phone');
});

describe.each(['ios', 'android'])('the keyboard on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('pads the screen by its height', async () => {
    const hostView = renderScreen();
    await emitKeyboardEvent('Show');
    expect(hostView).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
  });

  it('does not resize the screen behind a sheet', async () => {
    const hostView = renderScreen(<Sheet isVisible title="Rename" />);
    await emitKeyboardEvent('Show');
    expect(hostView).toHaveStyle({paddingBottom: 0});
  });

  it('closes when a sheet opens', () => {
    jest.spyOn(Keyboard, 'dismiss').mockClear();
    render(<Sheet isVisible title="Rename" />);
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['screen', <Header title="Rename" />],
    ['sheet', <Sheet isVisible title="Rename" />],
  ])('and the header of a %s', (_name, element) => {
    it('keeps it in portrait', async () => {
      render(element);
      await emitKeyboardEvent('Show');
      expect(screen.getByText('Rename')).toBeVisible();
    });

    it('hides it on a phone in landscape', async () => {
      setViewport('landscape');
      render(element);
      await emitKeyboardEvent('Show');
      expect(screen.queryByText('Rename')).toBeNull();
    });

    it('restores it when the keyboard closes', async () => {
      setViewport('landscape');
      render(element);
      await emitKeyboardEvent('Show');
      await emitKeyboardEvent('Hide');
      expect(screen.getByText('Rename')).toBeVisible();
    });
  });

  it('does not cover a toast', async () => {
    render(<ToastHost />);
    await emitKeyboardEvent('Show');
    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
      KEYBOARD_HEIGHT,
    );
  });
});

describe('autoFocus in a sheet', () => {
  /** Returns the mock of the input's `focus` method. */
  function renderSheet(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    const inputRef = createRef();
    render(
      <Sheet isVisible title="Rename">
        <TextField ref={inputRef} label="Name" value="" autoFocus />
      </Sheet>,
    );
    return inputRef.current.focus.mockClear();
  }

  it.each([
    ['ios', true],
    ['android', false],
  ])('on %s sets the native prop to %s', (platform, expected) => {
    renderSheet(platform);
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', expected);
  });

  it('on android does not focus before the Modal is shown', async () => {
    const focusInput = renderSheet('android');
    await advanceTime(1000);
    expect(focusInput).not.toHaveBeenCalled();
  });

  it('on android focuses after the Modal is shown', async () => {
    const focusInput = renderSheet('android');
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await advanceTime(1000);
    expect(focusInput).toHaveBeenCalledTimes(1);
  });
});
