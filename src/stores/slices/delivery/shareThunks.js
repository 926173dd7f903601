import {
  getReportMailBody,
  getReportSubject,
} from '../../../domain/delivery/reportMail';
import {hasValidLink} from '../../../domain/delivery/shareLink';
import {getReportFileName} from '../../../domain/report/fileName';
import {updateReportUpload} from '../reports';
import {selectReportByDayId, selectReportSources} from '../reports/selectors';
import {ensureCurrentReport} from '../reports/thunks';

/** Makes the day's report current, and copies it to where other apps can read it. */
const exportReport =
  dayId =>
  async (dispatch, getState, {fileStorage}) => {
    const {filePath} = await dispatch(ensureCurrentReport(dayId));
    const sources = selectReportSources(getState(), dayId);
    const absolutePath = await fileStorage.exportFile(
      filePath,
      getReportFileName(sources, 'pdf'),
    );
    return {sources, file: {absolutePath, mimeType: 'application/pdf'}};
  };

export const mailReport =
  dayId =>
  async (dispatch, _getState, {mailComposer}) => {
    const {sources, file} = await dispatch(exportReport(dayId));
    await mailComposer.composeMail({
      ...file,
      recipient: sources.project.mailRecipient,
      subject: getReportSubject(sources),
      body: getReportMailBody(sources),
    });
  };

export const shareReportPdf =
  dayId =>
  async (dispatch, _getState, {mailComposer}) => {
    const {sources, file} = await dispatch(exportReport(dayId));
    await mailComposer.shareFile({...file, title: getReportSubject(sources)});
  };

/** Removes the link instead when it has expired since the screen offered it. */
export const shareReportLink =
  dayId =>
  async (dispatch, getState, {mailComposer}) => {
    const report = selectReportByDayId(getState(), dayId);
    if (!hasValidLink(report, Date.now())) {
      const changes = {shareUrl: null};
      dispatch(updateReportUpload({dayId, reportId: report.id, changes}));
      return;
    }
    await mailComposer.shareLink({
      url: report.shareUrl,
      title: getReportSubject(selectReportSources(getState(), dayId)),
    });
  };
