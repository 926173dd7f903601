import {isConflict, listDifferences} from './differences';
import {mergeRecordings} from './grouping';
import {getLooseSetupKey} from './keys';
import {matchTakes} from './matching';
import {arrangeRecordedTakes} from './shootingDays';

export const IMPORT_STATUS = {
  new: 'new',
  filled: 'filled',
  conflicting: 'conflicting',
  unchanged: 'unchanged',
};

const SCENE_AND_SLATE_PATTERN = /^([A-Z]?\d+)([A-Z]{1,2})$/;

/** Spells a recorder's scene as the day's log does, and otherwise splits `12A` into `12` and `A`. */
function getSetup(recorded, loggedSetups) {
  if (recorded.isExportedTake || recorded.slate !== '') {
    return {};
  }
  const [, scene = recorded.scene, slate = ''] =
    SCENE_AND_SLATE_PATTERN.exec(recorded.scene) ?? [];
  return loggedSetups.get(getLooseSetupKey(recorded)) ?? {scene, slate};
}

function getStatus(logged, differences) {
  if (!logged) {
    return IMPORT_STATUS.new;
  }
  if (differences.length === 0) {
    return IMPORT_STATUS.unchanged;
  }
  return differences.some(isConflict)
    ? IMPORT_STATUS.conflicting
    : IMPORT_STATUS.filled;
}

/**
 * Returns one item `{id, recorded, logged, differences, status}` for each recorded take,
 * in recording order. `takes` is the log of `day`. An item's `id` does not depend on `takes`.
 */
export function buildImportReview({recordings, day, takes, castById}) {
  const loggedSetups = new Map(
    takes.map(({scene, slate}) => [
      getLooseSetupKey({scene, slate}),
      {scene, slate},
    ]),
  );
  const recordedTakes = arrangeRecordedTakes(
    mergeRecordings(recordings),
    day,
  ).map(recorded => ({...recorded, ...getSetup(recorded, loggedSetups)}));
  const matches = matchTakes(takes, recordedTakes);

  return recordedTakes.map((recorded, id) => {
    const logged = matches[id];
    const differences = logged
      ? listDifferences(logged, recorded, castById)
      : [];
    const status = getStatus(logged, differences);
    return {id, recorded, logged, differences, status};
  });
}
