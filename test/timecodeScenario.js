import {screen} from '@testing-library/react-native';
import {buildState} from './builders';
import {MASTER_ADDRESS} from './fakes/timecodeNetwork';
import {pressTab} from './interactions';
import {renderApp} from './renderApp';

/** Starts the app and opens the Timecode tab. `stateOptions` go to `buildState`. */
export async function openTimecodeTab(stateOptions) {
  const app = await renderApp({state: buildState(stateOptions)});
  await pressTab('Timecode');
  return app;
}

/** As `openTimecodeTab`, with the simulated master as the remembered unit. */
export function openConnectedTimecodeTab({settings, ...stateOptions} = {}) {
  return openTimecodeTab({
    ...stateOptions,
    settings: {masterAddress: MASTER_ADDRESS, ...settings},
  });
}

export function getDeviceCard(deviceName) {
  return screen.getByRole('button', {name: new RegExp(`^${deviceName},`)});
}
