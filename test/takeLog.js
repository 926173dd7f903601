import {screen} from '@testing-library/react-native';
import {buildState, DAY_ID} from './builders';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';

/** Renders the Report tab of `buildState(records)`. `getTakes` returns the day's takes from the store. */
export async function renderTakeLog({viewport, ...records}) {
  const app = await renderApp({state: buildState(records), viewport});
  return {...app, getTakes: () => app.store.getState().takes[DAY_ID]};
}

/** Opens the editor of the take whose label is, for example, `12 / A / 1`. */
export function openTake(label) {
  return pressButton(new RegExp(`^Take ${label}(,|$)`));
}

export function getFieldValue(label) {
  return screen.getByLabelText(label).props.value;
}
