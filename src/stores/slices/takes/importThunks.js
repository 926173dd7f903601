import {addCastMember, removeCastMember} from '../cast';
import {selectDayById} from '../days/selectors';
import {selectTakesByDayId} from './selectors';
import {changeTakes} from '.';

function invertUpdate({takeId, changes}, takesById) {
  const take = takesById.get(takeId);
  const entries = Object.keys(changes).map(field => [field, take[field]]);
  return {takeId, changes: Object.fromEntries(entries)};
}

/** Applies the result of `buildImportChange`. Returns a function that undoes it. */
export const importTakes =
  ({addedCast, ...change}) =>
  (dispatch, getState) => {
    const {dayId, updates, addedTakes} = change;
    const takesById = new Map(
      selectTakesByDayId(getState(), dayId).map(take => [take.id, take]),
    );
    addedCast.forEach(castMember => dispatch(addCastMember(castMember)));
    dispatch(changeTakes(change));

    return function undoImport() {
      // The toast that offers Undo can outlast the day and its project.
      if (!selectDayById(getState(), dayId)) {
        return;
      }
      dispatch(
        changeTakes({
          dayId,
          updates: updates.map(update => invertUpdate(update, takesById)),
          removedTakeIds: addedTakes.map(take => take.id),
        }),
      );
      addedCast.forEach(({projectId, id}) =>
        dispatch(removeCastMember({projectId, castMemberId: id})),
      );
    };
  };
