import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {
  findDuplicateTakeIds,
  getNextLabel,
} from '../../../domain/takeNumbering';
import {hasInvalidTimecode} from '../../../domain/timecode';
import {EMPTY_LIST} from '../../emptyList';
import {selectDayById, selectDaysByProjectId} from '../days/selectors';
import {selectTrackTemplate} from '../trackTemplates/selectors';

export const selectTakesByDayId = (state, dayId) =>
  state.takes[dayId] ?? EMPTY_LIST;

export const selectTakeById = (state, dayId, takeId) =>
  selectTakesByDayId(state, dayId).findLast(take => take.id === takeId);

/**
 * Select the editor's take through this, with `shallowEqual`. A keystroke in the
 * note then renders only the note's field, which selects the note itself.
 */
export function omitNote(take) {
  if (!take) {
    return undefined;
  }
  const {note, updatedAt, ...otherFields} = take;
  return otherFields;
}

export const selectNewestTake = (state, dayId) =>
  selectTakesByDayId(state, dayId).at(-1);

/** The take that a new take of the day would follow. For an empty day, it is an earlier day's last. */
export function selectPrecedingTake(state, dayId) {
  const day = selectDayById(state, dayId);
  const lastUsedDay = selectDaysByProjectId(state, day?.projectId).findLast(
    ({id, dayNumber}) =>
      dayNumber <= day.dayNumber && selectNewestTake(state, id),
  );
  return (
    selectNewestTake(state, dayId) ?? selectNewestTake(state, lastUsedDay?.id)
  );
}

const SUMMARY_FIELDS = ['id', 'scene', 'slate', 'take', 'circled'];

function haveSameSummary(takes, otherTakes) {
  return (
    takes === otherTakes ||
    (takes.length === otherTakes.length &&
      takes.every(
        (take, index) =>
          take === otherTakes[index] ||
          SUMMARY_FIELDS.every(
            field => take[field] === otherTakes[index][field],
          ),
      ))
  );
}

/** Keeps its reference while notes, timecodes or tracks are edited. */
export const selectDaySummary = createSelector(
  [selectTakesByDayId],
  takes => ({
    takeCount: takes.length,
    circledCount: takes.filter(take => take.circled).length,
    duplicateTakeIds: findDuplicateTakeIds(takes),
    nextLabel: getNextLabel(takes, takes.at(-1) ?? {scene: '', slate: ''}),
  }),
  {
    memoize: lruMemoize,
    memoizeOptions: {equalityCheck: haveSameSummary, maxSize: 2},
  },
);

/** One array of takes for each day of the project. Compare results with `shallowEqual`. */
export const selectTakeListsByProjectId = (state, projectId) =>
  selectDaysByProjectId(state, projectId).map(day =>
    selectTakesByDayId(state, day.id),
  );

export const selectProjectTakeCount = (state, projectId) =>
  selectTakeListsByProjectId(state, projectId).reduce(
    (takeCount, takes) => takeCount + takes.length,
    0,
  );

export const selectInvalidTimecodeTakeCount = (state, projectId, frameRate) =>
  selectTakeListsByProjectId(state, projectId)
    .flat()
    .filter(take => hasInvalidTimecode(take, frameRate)).length;

const listTrackNames = weakMapMemoize(takes => {
  const trackNames = new Set();
  takes.forEach(take =>
    take.tracks.forEach(track => trackNames.add(track.name)),
  );
  return [...trackNames];
});

/** Every track name of the project: the template's, then the most recently introduced. */
export function selectKnownTrackNames(state, projectId) {
  const templateNames = selectTrackTemplate(state, projectId).map(
    track => track.name,
  );
  const takeNames = selectTakeListsByProjectId(state, projectId).flatMap(
    takes => listTrackNames(takes),
  );
  return [...new Set([...templateNames, ...takeNames.reverse()])].filter(
    name => name.trim() !== '',
  );
}
