import {AppState} from 'react-native';
import {CONNECTION} from '../../../constants/recorder';
import {selectSettings} from '../settings/selectors';
import {applyLinkStatus, warnOfMissedRecordings} from './linkStatus';
import {selectLinkStatus} from './selectors';
import {restoreConnection} from './thunks';
import {NOTICE} from '.';

const handleForeground = () => (dispatch, getState) => {
  const state = getState();
  const {connection, connectedAtMs} = selectLinkStatus(state);
  if (connectedAtMs !== null && connection !== CONNECTION.connected) {
    dispatch(warnOfMissedRecordings(NOTICE.linkLost));
  }
  // The user can have changed the permission in the system settings.
  if (selectSettings(state).lastBridge || state.recorder.isPermissionDenied) {
    dispatch(restoreConnection());
  }
};

/**
 * Connects `recorderLink` to the store once that has loaded. It lasts as long as
 * the process, because takes are also logged while no screen is mounted.
 */
export function startRecorderSync({store, persistor}, {recorderLink}) {
  const unsubscribe = persistor.subscribe(() => {
    if (!persistor.getState().bootstrapped) {
      return;
    }
    unsubscribe();
    recorderLink.onStatus(status => store.dispatch(applyLinkStatus(status)));
    AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.dispatch(handleForeground());
      }
    });
    store.dispatch(handleForeground());
  });
}
