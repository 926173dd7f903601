import {createSlice} from '@reduxjs/toolkit';
import {TAB_NAMES} from '../../../constants/tabs';
import {removeProject} from '../../actions';

/** The user's settings, which apply to every project. */
export const DEFAULT_SETTINGS = {
  activeProjectId: null,
  // The visible tabs, in order.
  menuTabs: TAB_NAMES,
  isKeepAwakeEnabled: true,
  mixerName: '',
  mixerPhone: '',
  mixerEmail: '',
  // 'A4' or 'Letter'.
  paperSize: 'A4',
  serverAddress: '',
  cloudEmail: '',
  cloudFolder: 'Sound Reports',
  cloudConnected: false,
  // {serverUrl, accessToken, refreshToken}. Persisted through secureStorage only.
  cloudTokens: null,
  isMicrophoneDenied: false,
  // {id, name} of the bridge to reconnect to.
  lastBridge: null,
  // {sessionId, number, dayId, hasEnded} for each recent bridge session, newest first.
  lastRecordings: [],
  isAutoLogEnabled: true,
  masterAddress: null,
  // The clock set by hand.
  manualClock: null,
  isManualClockUsedForTakes: false,
  encoderAddress: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
  extraReducers: builder => {
    builder.addCase(removeProject, (state, {payload: {projectId}}) => {
      if (state.activeProjectId === projectId) {
        state.activeProjectId = null;
      }
    });
  },
});

export const {updateSettings} = settingsSlice.actions;
export default settingsSlice.reducer;
