import {MAX_CAST_PER_PROJECT, MAX_TAKES_PER_DAY} from '../../constants/limits';
import {formatCount, formatNumber} from '../formats';
import {
  createCastMemberRecord,
  createTakeRecord,
  createTrack,
  FILE_NAME_SOURCE,
} from '../records';
import {sortTakesByTimecode} from '../takeOrder';
import {isDifferenceAccepted, isItemSelected} from './choices';
import {getFileNameSource, hasRecordedFileName} from './differences';

const getCastKey = ({character, name}) =>
  `${character.trim()}\n${name.trim()}`.toLowerCase();

/** `resolveTrack` replaces a track's `cast` by `castMemberId`, and adds each missing member to `addedCast`. */
function createCastResolver(projectId, projectCast) {
  const addedCast = [];
  const idByKey = new Map(
    projectCast
      .filter(castMember => !castMember.isRemoved)
      .map(castMember => [getCastKey(castMember), castMember.id]),
  );

  function resolveTrack({cast, ...track}) {
    if (!cast) {
      return track;
    }
    const key = getCastKey(cast);
    if (!idByKey.has(key)) {
      addedCast.push(createCastMemberRecord({projectId, ...cast}));
      idByKey.set(key, addedCast.at(-1).id);
    }
    return {...track, castMemberId: idByKey.get(key)};
  }
  return {addedCast, resolveTrack};
}

function buildNewTake(dayId, recorded, resolveTrack) {
  return createTakeRecord({
    dayId,
    scene: recorded.scene,
    slate: recorded.slate,
    take: recorded.take,
    isTakeNumberTyped: true,
    startTc: recorded.startTc,
    endTc: recorded.endTc,
    fileName: recorded.fileName,
    fileNameSource: getFileNameSource(recorded),
    circled: recorded.circled,
    falseStart: recorded.falseStart,
    wild: recorded.wild,
    note: recorded.note,
    tracks: recorded.tracks.map(resolveTrack).map(createTrack),
  });
}

function applyTrackChanges(tracks, trackChanges) {
  const tracksByIndex = new Map(tracks.map(track => [track.index, track]));
  for (const changes of trackChanges) {
    const track = tracksByIndex.get(changes.index);
    tracksByIndex.set(changes.index, createTrack({...track, ...changes}));
  }
  return [...tracksByIndex.values()].sort((a, b) => a.index - b.index);
}

/** Returns `{takeId, changes}`, or null when the take stays as it is. */
function buildUpdate(item, choices, resolveTrack) {
  const {logged, recorded} = item;
  const accepted = item.differences.filter(difference =>
    isDifferenceAccepted(choices, item, difference),
  );
  if (accepted.length === 0) {
    return null;
  }
  const changes = Object.assign(
    {},
    ...accepted.map(difference => difference.changes),
  );
  const trackChanges = accepted
    .flatMap(difference => difference.trackChanges ?? [])
    .map(resolveTrack);
  if (trackChanges.length > 0) {
    changes.tracks = applyTrackChanges(logged.tracks, trackChanges);
  }
  if (!recorded.isExportedTake && hasRecordedFileName(logged, recorded)) {
    changes.fileNameSource = FILE_NAME_SOURCE.recorder;
  }
  return {takeId: logged.id, changes};
}

/** Returns the index of each added take in the resulting log: before the first logged take with a later timecode. */
function listAddedIndexes(takes, updates, addedTakes) {
  const changesById = new Map(
    updates.map(({takeId, changes}) => [takeId, changes]),
  );
  const loggedTakes = takes.map(take => ({
    ...take,
    ...changesById.get(take.id),
  }));
  const rankByTake = new Map(
    sortTakesByTimecode([...loggedTakes, ...addedTakes]).map((take, rank) => [
      take,
      rank,
    ]),
  );
  const isLater = (logged, added) =>
    logged.startTc !== '' && rankByTake.get(logged) > rankByTake.get(added);

  let loggedIndex = 0;
  return addedTakes.map((added, addedCount) => {
    while (
      loggedIndex < loggedTakes.length &&
      !isLater(loggedTakes[loggedIndex], added)
    ) {
      loggedIndex += 1;
    }
    return loggedIndex + addedCount;
  });
}

/**
 * Returns the payload of `changeTakes` for the selected `items`, plus `addedCast`.
 * `takes` is the log of `day`, and `cast` is all of its project's cast.
 */
export function buildImportChange({items, choices, day, takes, cast}) {
  const {addedCast, resolveTrack} = createCastResolver(day.projectId, cast);
  const selectedItems = items.filter(item => isItemSelected(choices, item));
  const updates = selectedItems
    .filter(item => item.logged)
    .map(item => buildUpdate(item, choices, resolveTrack))
    .filter(Boolean);
  const addedTakes = selectedItems
    .filter(item => !item.logged)
    .map(item => buildNewTake(day.id, item.recorded, resolveTrack));
  const addedIndexes = listAddedIndexes(takes, updates, addedTakes);
  return {dayId: day.id, updates, addedTakes, addedIndexes, addedCast};
}

/** Returns the user-facing reason why `change` exceeds a limit, or null. */
export function getImportLimitError(change, {takes, cast}) {
  const excessCount =
    takes.length + change.addedTakes.length - MAX_TAKES_PER_DAY;
  if (excessCount > 0) {
    return `A day holds up to ${formatNumber(MAX_TAKES_PER_DAY)} takes. Untick ${formatCount(excessCount, 'new take')}.`;
  }
  return cast.length + change.addedCast.length > MAX_CAST_PER_PROJECT
    ? `A project holds up to ${MAX_CAST_PER_PROJECT} cast members. Untick the takes with new cast.`
    : null;
}
