import {
  buildReportHeader,
  buildReportRows,
  buildReportSettings,
} from '../../../domain/report/model';
import {getChangedKeys} from '../../changes';
import {selectReportSources} from './selectors';

function isOutputChanged(buildOutput, previous, next) {
  return (
    JSON.stringify(buildOutput(previous)) !== JSON.stringify(buildOutput(next))
  );
}

// Builds no rows, because one cast edit is checked against every day of a project.
function isPrintedCastChanged(previous, next) {
  const isRenamed = castMemberId =>
    ['name', 'character'].some(
      field =>
        previous.castById[castMemberId]?.[field] !==
        next.castById[castMemberId]?.[field],
    );
  const renamedIds = new Set(
    getChangedKeys(previous.castById, next.castById).filter(isRenamed),
  );
  return (
    renamedIds.size > 0 &&
    next.takes.some(take =>
      take.tracks.some(
        track => track.armed && renamedIds.has(track.castMemberId),
      ),
    )
  );
}

/** True when the report of a day that exists in both states differs between them. */
export function hasReportChanged(previousState, nextState, dayId) {
  const previous = selectReportSources(previousState, dayId);
  const next = selectReportSources(nextState, dayId);
  return (
    isOutputChanged(buildReportHeader, previous, next) ||
    (previous.castById !== next.castById &&
      isPrintedCastChanged(previous, next)) ||
    (previous.takes !== next.takes &&
      isOutputChanged(buildReportRows, previous, next))
  );
}

/** Returns the days whose report can have changed, so that most actions compare none or one. */
function getAffectedDayIds(previousState, nextState) {
  const affectsManyDays =
    previousState.projects !== nextState.projects ||
    previousState.cast !== nextState.cast ||
    isOutputChanged(buildReportSettings, previousState, nextState);
  return affectsManyDays
    ? Object.keys(nextState.reports)
    : ['days', 'takes'].flatMap(name =>
        getChangedKeys(previousState[name], nextState[name]),
      );
}

function findNewlyOutdatedReports(previousState, nextState) {
  return getAffectedDayIds(previousState, nextState)
    .map(dayId => nextState.reports[dayId])
    .filter(
      report =>
        report &&
        !report.isOutdated &&
        hasReportChanged(previousState, nextState, report.dayId),
    );
}

/**
 * Wraps the root reducer to set `isOutdated` on each report whose content an
 * action changes. It compares states instead of listing action types, so a new
 * action cannot be missed, and a form saved without a change flags nothing.
 */
export function withOutdatedFlag(rootReducer) {
  return (previousState, action) => {
    const nextState = rootReducer(previousState, action);
    const outdatedReports = previousState
      ? findNewlyOutdatedReports(previousState, nextState)
      : [];
    if (outdatedReports.length === 0) {
      return nextState;
    }
    const reports = {...nextState.reports};
    for (const report of outdatedReports) {
      reports[report.dayId] = {...report, isOutdated: true};
    }
    return {...nextState, reports};
  };
}
