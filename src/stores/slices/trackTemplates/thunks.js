import {selectCurrentDay} from '../days/selectors';
import {updateTake} from '../takes';
import {selectNewestTake} from '../takes/selectors';
import {selectTemplateCandidate} from './selectors';
import {setTrackTemplate} from '.';

/** Makes a take's `tracks` the defaults of the next takes. */
export const copyTracksToTemplate =
  (projectId, tracks) => (dispatch, getState) => {
    dispatch(
      setTrackTemplate({
        projectId,
        tracks: selectTemplateCandidate(getState(), projectId, tracks),
      }),
    );
  };

/** Applies the user's edit of the open project's template. */
export const editTrackTemplate =
  (projectId, tracks) => (dispatch, getState) => {
    const state = getState();
    const take = selectNewestTake(state, selectCurrentDay(state)?.id);
    // This edit is newer than the take's, which must not replace it at the next take.
    if (take?.areTracksEdited) {
      dispatch(
        updateTake({
          dayId: take.dayId,
          takeId: take.id,
          changes: {areTracksEdited: false},
        }),
      );
    }
    dispatch(setTrackTemplate({projectId, tracks}));
  };
