import {getReportFileName} from '../../../domain/report/fileName';
import {buildReportAle} from '../../../domain/reportExport/ale';
import {buildReportCsv} from '../../../domain/reportExport/csv';
import {selectDaysByProjectId} from '../days/selectors';
import {selectProjectById} from '../projects/selectors';
import {selectReportModel} from './selectors';

const CSV_MIME_TYPE = 'text/csv';
// ALE has no media type, and many Android apps drop a file that is shared as text/plain.
const ALE_MIME_TYPE = 'application/octet-stream';

const shareText =
  (text, fileName, mimeType) =>
  async (_dispatch, _getState, {fileStorage, mailComposer}) => {
    const absolutePath = await fileStorage.exportText(text, fileName);
    await mailComposer.shareFile({absolutePath, mimeType, title: fileName});
  };

export const shareDayCsv = dayId => (dispatch, getState) => {
  const model = selectReportModel(getState(), dayId);
  const fileName = getReportFileName(model, 'csv');
  return dispatch(shareText(buildReportCsv([model]), fileName, CSV_MIME_TYPE));
};

export const shareProjectCsv = projectId => (dispatch, getState) => {
  const state = getState();
  const models = selectDaysByProjectId(state, projectId).map(day =>
    selectReportModel(state, day.id),
  );
  const project = selectProjectById(state, projectId);
  const fileName = getReportFileName({project}, 'csv');
  return dispatch(shareText(buildReportCsv(models), fileName, CSV_MIME_TYPE));
};

export const shareDayAle = dayId => (dispatch, getState) => {
  const model = selectReportModel(getState(), dayId);
  const fileName = getReportFileName(model, 'ale');
  return dispatch(shareText(buildReportAle(model), fileName, ALE_MIME_TYPE));
};
