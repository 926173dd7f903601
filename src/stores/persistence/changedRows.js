import {getChangedKeys, getDifference} from '../changes';
import {createRowKeys, FORMAT_VERSION, INDEX_KEY} from './format';

const rowKeys = createRowKeys(FORMAT_VERSION);

/** The slices in which each value is one row. */
const KEY_GETTERS_BY_SLICE = {
  abbreviations: rowKeys.abbreviations,
  cast: rowKeys.cast,
  documents: rowKeys.document,
  reports: rowKeys.report,
};

function haveSameIds(takes = [], otherTakes = []) {
  return (
    takes.length === otherTakes.length &&
    takes.every((take, index) => take.id === otherTakes[index].id)
  );
}

function getIdsInProject(recordsById, projectId) {
  return Object.keys(recordsById).filter(
    id => recordsById[id].projectId === projectId,
  );
}

function createProjectRow(state, projectId) {
  return {
    project: state.projects[projectId],
    trackTemplate: state.trackTemplates[projectId],
    dayIds: getIdsInProject(state.days, projectId),
    documentIds: getIdsInProject(state.documents, projectId),
  };
}

function createDayRow(state, dayId, damagedTakes) {
  const takeIds = state.takes[dayId].map(take => take.id);
  // A damaged take is not in the state. This reference keeps its row in storage.
  damagedTakes.forEach(({takeId, index}) => takeIds.splice(index, 0, takeId));
  return {day: state.days[dayId], takeIds};
}

/**
 * Returns a Map of the rows that differ between two states, by key.
 * The value of a row to remove is undefined.
 */
export function getChangedRows(previous, next, damagedTakes) {
  const rows = new Map();
  const getChangedIds = (...sliceNames) =>
    new Set(
      sliceNames.flatMap(name => getChangedKeys(previous[name], next[name])),
    );
  const changedDayIds = getChangedIds('days');
  const changedProjectIds = getChangedIds('projects', 'trackTemplates');

  for (const dayId of getChangedIds('takes')) {
    const previousTakes = previous.takes[dayId];
    const nextTakes = next.takes[dayId];
    for (const take of getDifference(previousTakes, nextTakes)) {
      rows.set(rowKeys.take(dayId, take.id), undefined);
    }
    for (const take of getDifference(nextTakes, previousTakes)) {
      rows.set(rowKeys.take(dayId, take.id), take);
    }
    if (!haveSameIds(previousTakes, nextTakes)) {
      changedDayIds.add(dayId);
    }
  }

  for (const dayId of changedDayIds) {
    const dayDamagedTakes = damagedTakes.filter(take => take.dayId === dayId);
    if (next.days[dayId]) {
      rows.set(rowKeys.day(dayId), createDayRow(next, dayId, dayDamagedTakes));
    } else {
      rows.set(rowKeys.day(dayId), undefined);
      for (const {takeId} of dayDamagedTakes) {
        rows.set(rowKeys.take(dayId, takeId), undefined);
      }
    }
  }

  for (const [sliceName, getKey] of Object.entries(KEY_GETTERS_BY_SLICE)) {
    for (const id of getChangedIds(sliceName)) {
      rows.set(getKey(id), next[sliceName][id]);
    }
  }

  // A project row lists the ids of its days and documents.
  for (const sliceName of ['days', 'documents']) {
    for (const id of getChangedIds(sliceName)) {
      const previousRecord = previous[sliceName][id];
      const nextRecord = next[sliceName][id];
      if (!previousRecord || !nextRecord) {
        changedProjectIds.add((previousRecord ?? nextRecord).projectId);
      }
    }
  }
  for (const projectId of changedProjectIds) {
    rows.set(
      rowKeys.project(projectId),
      next.projects[projectId] && createProjectRow(next, projectId),
    );
  }

  if (previous.settings !== next.settings) {
    const {cloudTokens, ...settingsWithoutTokens} = next.settings;
    rows.set(rowKeys.settings, settingsWithoutTokens);
  }
  if (previous.projects !== next.projects) {
    rows.set(INDEX_KEY, {
      version: FORMAT_VERSION,
      projectIds: Object.keys(next.projects),
    });
  }
  return rows;
}
