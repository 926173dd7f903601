import {useDispatch, useSelector, useStore} from 'react-redux';
import {formatCount} from '../domain/formats';
import {getTakesOfSetup} from '../domain/takeNumbering';
import {changeTakes} from '../stores/slices/takes';
import {selectTakesByDayId} from '../stores/slices/takes/selectors';
import {selectMatchesTemplate} from '../stores/slices/trackTemplates/selectors';
import {copyTracksToTemplate} from '../stores/slices/trackTemplates/thunks';
import useToast from './useToast';
import useUndo from './useUndo';

/** The commands that copy tracks between `take`, other takes and the template. */
export default function useTakeTrackActions(projectId, take) {
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const dispatchWithUndo = useUndo();
  const matchesTemplate = useSelector(state =>
    selectMatchesTemplate(state, projectId, take.tracks),
  );

  function replaceTracks(targetTakes, tracks, message) {
    const createAction = getChanges =>
      changeTakes({
        dayId: take.dayId,
        updates: targetTakes.map(target => ({
          takeId: target.id,
          changes: getChanges(target),
        })),
      });
    dispatchWithUndo({
      action: createAction(() => ({tracks, areTracksEdited: true})),
      undoAction: createAction(target => ({
        tracks: target.tracks,
        areTracksEdited: target.areTracksEdited,
      })),
      message,
    });
  }

  function copyToTemplate() {
    dispatch(copyTracksToTemplate(projectId, take.tracks));
    showToast({message: 'Next takes start with these tracks'});
  }

  function copyFromTake(sourceTake) {
    replaceTracks(
      [take],
      sourceTake.tracks,
      'Tracks copied from the previous take',
    );
  }

  function applyToSlate() {
    const slateTakes = getTakesOfSetup(
      selectTakesByDayId(store.getState(), take.dayId),
      take,
    );
    replaceTracks(
      slateTakes,
      take.tracks,
      `Tracks applied to ${formatCount(slateTakes.length, 'take')}`,
    );
  }

  return {matchesTemplate, copyToTemplate, copyFromTake, applyToSlate};
}
