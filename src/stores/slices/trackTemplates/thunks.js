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
