import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createEmitter} from '../src/services/emitter';

/** Advances the fake timers and runs the promises that become ready. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessibility label. An open sheet's control is last in the tree. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1));
  await advanceTime(0);
}

export const pressButton = name => pressControl('button', name);
export const pressTab = name => pressControl('tab', name);

/** Replaces a field's text in one change, as pasting does. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Appends `text` to a field one character at a time. */
export async function typeText(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const character of text) {
    await fillField(
      label,
      screen.getByLabelText(label).props.value + character,
    );
  }
}

let appStateEmitter;

export function installFakeAppState() {
  appStateEmitter = createEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));
}

/** `appState` is 'active', 'inactive' or 'background'. */
export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateEmitter.emit(appState));
}
