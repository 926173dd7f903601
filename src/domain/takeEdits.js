import {predictFileName} from './fileNamePrediction';
import {FILE_NAME_SOURCE} from './records';
import {getNextLabel} from './takeNumbering';

/**
 * Returns the user's `changes` to `take`, plus the changes that follow from them.
 * `takes` is the day in logging order.
 */
export function completeTakeChanges(takes, take, changes) {
  const allChanges = {...changes};
  if ('take' in changes) {
    allChanges.isTakeNumberTyped = true;
  }
  if ('startTc' in changes) {
    allChanges.isStartTcTyped = changes.startTc !== '';
  }
  if ('fileName' in changes) {
    allChanges.fileNameSource = FILE_NAME_SOURCE.typed;
  }
  if ('tracks' in changes) {
    allChanges.areTracksEdited = true;
  }
  if (take !== takes.at(-1)) {
    return allChanges;
  }

  const isSetupChanged = 'scene' in changes || 'slate' in changes;
  if (
    isSetupChanged &&
    !take.isTakeNumberTyped &&
    !allChanges.isTakeNumberTyped
  ) {
    allChanges.take = getNextLabel(takes.slice(0, -1), {
      ...take,
      ...changes,
    }).take;
  }
  const editedTake = {...take, ...allChanges};
  if (
    (isSetupChanged || 'take' in changes) &&
    editedTake.fileNameSource === FILE_NAME_SOURCE.predicted
  ) {
    allChanges.fileName = predictFileName(takes.at(-2), editedTake);
  }
  return allChanges;
}
