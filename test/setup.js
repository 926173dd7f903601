import {format} from 'node:util';
import fc from 'fast-check';
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

fc.configureGlobal({seed: 20270109});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// React reports invalid props, missing keys and updates outside act() only on the console.
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test wrote to the console:\n${consoleMessages[0]}`);
  }
});
