import {isSameAccount} from '../../../domain/delivery/cloudAccount';
import {
  CLOUD_FAILURE,
  CloudError,
  getUploadFailureMessage,
} from '../../../domain/delivery/cloudFailure';
import {getUploadPath} from '../../../domain/delivery/uploadPath';
import {updateReportUpload} from '../reports';
import {selectReportSources} from '../reports/selectors';
import {ensureCurrentReport} from '../reports/thunks';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {selectUploadProgress} from './selectors';
import {endUpload, setUploadProgress, startUpload} from '.';

/** Returns the token store of the current account. It has no tokens once the account changes. */
const createTokenStore = () => (dispatch, getState) => {
  const initialSettings = selectSettings(getState());
  return {
    getTokens() {
      const settings = selectSettings(getState());
      return isSameAccount(settings, initialSettings)
        ? settings.cloudTokens
        : null;
    },
    setTokens(cloudTokens) {
      dispatch(
        updateSettings({cloudTokens, cloudConnected: cloudTokens !== null}),
      );
    },
  };
};

/** Resolves the result of `cloudFolder.upload`, or rejects with a CloudError. */
const sendReport =
  ({dayId, filePath}, tokenStore) =>
  async (dispatch, getState, {cloudFolder, fileStorage, networkStatus}) => {
    const {project, day, settings} = selectReportSources(getState(), dayId);
    if (await networkStatus.isOffline()) {
      throw new CloudError(CLOUD_FAILURE.noConnection);
    }
    return cloudFolder.upload(
      getUploadPath({directory: settings.cloudFolder, project, day}),
      {
        absolutePath: fileStorage.getAbsolutePath(filePath),
        mimeType: 'application/pdf',
      },
      {
        tokenStore,
        onProgress: progress => dispatch(setUploadProgress({dayId, progress})),
      },
    );
  };

/** Sends `report`, and stores each state of the upload in its record. */
const trackUpload = report => async dispatch => {
  const tokenStore = dispatch(createTokenStore());
  const saveChanges = changes =>
    dispatch(
      updateReportUpload({dayId: report.dayId, reportId: report.id, changes}),
    );

  saveChanges({uploadState: 'uploading', error: null, isSignInNeeded: false});
  try {
    const result = await dispatch(sendReport(report, tokenStore));
    saveChanges({
      uploadState: 'uploaded',
      uploadedPath: result.path,
      shareUrl: result.link,
      shareUrlExpiresAt: result.linkExpiresAt,
    });
  } catch (error) {
    const failure = error.failure ?? CLOUD_FAILURE.noConnection;
    const isSignInNeeded = failure === CLOUD_FAILURE.loginExpired;
    if (isSignInNeeded && tokenStore.getTokens()) {
      tokenStore.setTokens(null);
    }
    saveChanges({
      uploadState: 'failed',
      error: getUploadFailureMessage(failure),
      isSignInNeeded,
    });
  }
};

/**
 * Makes the day's report current and uploads it. A failed upload is stored in the
 * report's record; only a failed generation rejects. A day has one upload at a
 * time, so an older PDF never replaces a newer one on the server.
 */
export const uploadReport = dayId => async (dispatch, getState) => {
  if (selectUploadProgress(getState(), dayId) !== undefined) {
    return;
  }
  dispatch(startUpload({dayId}));
  try {
    const report = await dispatch(ensureCurrentReport(dayId));
    await dispatch(trackUpload(report));
  } finally {
    dispatch(endUpload({dayId}));
  }
};
