import {
  createFilePath,
  createId,
  createTimestamp,
} from '../../../domain/records';
import {buildReportHtml} from '../../../domain/report/html';
import {getPageGeometry} from '../../../domain/report/metrics';
import {selectDayById} from '../days/selectors';
import {failGeneration, startGeneration} from '../reportGenerations';
import {selectTakesByDayId} from '../takes/selectors';
import {hasReportChanged} from './outdatedFlag';
import {selectReportByDayId, selectReportModel} from './selectors';
import {saveReport} from '.';

// For each store, identified by its `getState`: a Map from day id to promise.
const pendingGenerationsByStore = new WeakMap();

function getPendingGenerations(getState) {
  if (!pendingGenerationsByStore.has(getState)) {
    pendingGenerationsByStore.set(getState, new Map());
  }
  return pendingGenerationsByStore.get(getState);
}

/** Writes the PDF of the current state, then saves its record and resolves it. */
async function writeReport(
  dayId,
  dispatch,
  getState,
  {fileStorage, pdfRenderer},
) {
  const printedState = getState();
  const {projectId} = selectDayById(printedState, dayId);
  const model = selectReportModel(printedState, dayId);
  const {widthPoints, heightPoints} = getPageGeometry(model.paperSize);
  const generatedAt = createTimestamp();
  const filePath = createFilePath(projectId, 'reports', 'pdf');

  const temporaryPath = await pdfRenderer.renderPdf({
    html: buildReportHtml(model, generatedAt),
    widthPoints,
    heightPoints,
  });
  await fileStorage.importFile(temporaryPath, filePath);
  if (!selectDayById(getState(), dayId)) {
    await fileStorage.deletePath(filePath);
    throw new Error(`dayId ${dayId} was deleted during report generation`);
  }

  const previousReport = selectReportByDayId(getState(), dayId);
  const report = {
    id: createId(),
    projectId,
    dayId,
    filePath,
    generatedAt,
    isOutdated: hasReportChanged(printedState, getState(), dayId),
    uploadState: 'none',
    uploadedPath: null,
    shareUrl: null,
    // The cloud folder holds an earlier version, until this one is uploaded.
    hasEarlierUpload:
      previousReport?.uploadState === 'uploaded' ||
      Boolean(previousReport?.hasEarlierUpload),
    error: null,
  };
  dispatch(saveReport(report));
  return report;
}

/**
 * Generates the day's PDF and resolves its record, which is outdated if the day
 * was edited meanwhile. Concurrent calls share one generation. Rejects for a
 * day without takes; a failure leaves the previous report as it was.
 */
export function generateReport(dayId) {
  return async (dispatch, getState, services) => {
    if (selectTakesByDayId(getState(), dayId).length === 0) {
      throw new RangeError(`dayId ${dayId} has no takes to report`);
    }
    const pendingGenerations = getPendingGenerations(getState);

    async function runGeneration() {
      try {
        return await writeReport(dayId, dispatch, getState, services);
      } catch (error) {
        dispatch(failGeneration({dayId}));
        throw error;
      } finally {
        pendingGenerations.delete(dayId);
      }
    }

    if (!pendingGenerations.has(dayId)) {
      pendingGenerations.set(dayId, runGeneration());
      dispatch(startGeneration({dayId}));
    }
    return pendingGenerations.get(dayId);
  };
}

/** Resolves a report that is up to date and whose file exists, or rejects as `generateReport` does. */
export function ensureCurrentReport(dayId) {
  return async (dispatch, getState, {fileStorage}) => {
    const storedReport = selectReportByDayId(getState(), dayId);
    const hasFile =
      storedReport && (await fileStorage.hasFile(storedReport.filePath));
    // A generation in progress is about to replace the stored report's file.
    if (!hasFile || getPendingGenerations(getState).has(dayId)) {
      await dispatch(generateReport(dayId));
    }
    while (selectReportByDayId(getState(), dayId)?.isOutdated !== false) {
      await dispatch(generateReport(dayId));
    }
    return selectReportByDayId(getState(), dayId);
  };
}
