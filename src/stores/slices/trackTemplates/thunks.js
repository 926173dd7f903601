import {selectCurrentDay} from '../days/selectors';
import {updateTake} from '../takes';
import {selectNewestTake} from '../takes/selectors';
import {selectMatchesTemplate, selectTemplateCandidate} from './selectors';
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
    // An edit that the template already holds must not count as pending against the new template.
    if (
      take?.areTracksEdited &&
      selectMatchesTemplate(state, projectId, take.tracks)
    ) {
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
