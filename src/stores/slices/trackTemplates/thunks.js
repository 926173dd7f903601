import {selectCurrentDay} from '../days/selectors';
import {updateTake} from '../takes';
import {selectPrecedingTake} from '../takes/selectors';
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

/** Limits the track change of the newest take to that take. */
export const dismissTrackChange = () => (dispatch, getState) => {
  const take = selectPrecedingTake(
    getState(),
    selectCurrentDay(getState())?.id,
  );
  if (take?.areTracksEdited) {
    dispatch(
      updateTake({
        dayId: take.dayId,
        takeId: take.id,
        changes: {areTracksEdited: false},
      }),
    );
  }
};

/** Applies the user's edit of the template, which supersedes an earlier track change on a take. */
export const editTrackTemplate = (projectId, tracks) => dispatch => {
  dispatch(dismissTrackChange());
  dispatch(setTrackTemplate({projectId, tracks}));
};
