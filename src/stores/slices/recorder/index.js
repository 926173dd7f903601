import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATUS} from '../../../services/recorderLink';
import {removeDay} from '../../actions';
import {setCurrentDay} from '../days';

/** What automatic logging tells the user. Each comment lists the notice's other fields. */
export const NOTICE = {
  linkLost: 'linkLost',
  bridgeRestarted: 'bridgeRestarted',
  noProject: 'noProject',
  dayFull: 'dayFull',
  // recordingCount
  missedRecordings: 'missedRecordings',
  // day
  loggedOnDay: 'loggedOnDay',
  // day
  addedDay: 'addedDay',
};

const recorderSlice = createSlice({
  name: 'recorder',
  initialState: {
    // A copy of `recorderLink.getStatus()`.
    linkStatus: INITIAL_STATUS,
    // The bridge's last reported session, which outlasts a link loss.
    sessionId: null,
    // When the bridge last reported missed recordings, or a restart that can hide some.
    missedAtMs: 0,
    linkLostAtMs: 0,
    isPermissionDenied: false,
    // {[kind]: {kind, ...fields}}
    notices: {},
  },
  reducers: {
    setLinkStatus(state, {payload: linkStatus}) {
      state.linkStatus = linkStatus;
      if (linkStatus.recorder) {
        state.sessionId = linkStatus.recorder.recording.sessionId;
      }
    },
    setMissedAt(state, {payload: missedAtMs}) {
      state.missedAtMs = missedAtMs;
    },
    setLinkLostAt(state, {payload: linkLostAtMs}) {
      state.linkLostAtMs = linkLostAtMs;
    },
    setPermissionDenied(state, {payload: isPermissionDenied}) {
      state.isPermissionDenied = isPermissionDenied;
    },
    showNotice(state, {payload: notice}) {
      state.notices[notice.kind] = notice;
    },
    addMissedRecordings(state, {payload: recordingCount}) {
      const kind = NOTICE.missedRecordings;
      state.notices[kind] ??= {kind, recordingCount: 0};
      state.notices[kind].recordingCount += recordingCount;
    },
    dismissNotice(state, {payload: kind}) {
      delete state.notices[kind];
    },
  },
  extraReducers: builder => {
    builder.addCase(removeDay, (state, {payload: {dayId}}) => {
      for (const {kind, day} of Object.values(state.notices)) {
        if (day?.id === dayId) {
          delete state.notices[kind];
        }
      }
    });
    builder.addCase(setCurrentDay, (state, {payload: {dayId}}) => {
      if (state.notices[NOTICE.loggedOnDay]?.day.id === dayId) {
        delete state.notices[NOTICE.loggedOnDay];
      }
    });
  },
});

export const {
  addMissedRecordings,
  dismissNotice,
  setLinkLostAt,
  setLinkStatus,
  setMissedAt,
  setPermissionDenied,
  showNotice,
} = recorderSlice.actions;
export default recorderSlice.reducer;
