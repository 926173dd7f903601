import {isSameAccount} from '../../../domain/delivery/cloudAccount';
import {toServerUrl} from '../../../domain/delivery/serverAddress';
import {updateReportUpload} from '../reports';
import {updateSettings} from '../settings';
import {selectSettings} from '../settings/selectors';
import {uploadReport} from './uploadThunks';

const selectReportsAwaitingSignIn = state =>
  Object.values(state.reports).filter(report => report.isSignInNeeded);

const cancelAwaitingUploads = () => (dispatch, getState) => {
  const changes = {uploadState: 'none', error: null, isSignInNeeded: false};
  for (const {id, dayId} of selectReportsAwaitingSignIn(getState())) {
    dispatch(updateReportUpload({dayId, reportId: id, changes}));
  }
};

/**
 * Signs in, or rejects with a CloudError. Then starts the upload of `uploadDayId`,
 * if given, and the uploads that stopped when this account's login expired.
 */
export const connectAccount =
  ({serverAddress, email, password, uploadDayId}) =>
  async (dispatch, getState, {cloudFolder}) => {
    const account = {
      serverAddress: toServerUrl(serverAddress),
      cloudEmail: email.trim().toLowerCase(),
    };
    const cloudTokens = await cloudFolder.connect({
      serverUrl: account.serverAddress,
      email: account.cloudEmail,
      password,
    });

    if (!isSameAccount(account, selectSettings(getState()))) {
      dispatch(cancelAwaitingUploads());
    }
    dispatch(updateSettings({...account, cloudTokens, cloudConnected: true}));

    const dayIds = [
      uploadDayId,
      ...selectReportsAwaitingSignIn(getState()).map(report => report.dayId),
    ].filter(Boolean);
    // Not awaited: each outcome reaches the screens through the store.
    Promise.allSettled(dayIds.map(dayId => dispatch(uploadReport(dayId))));
  };

/** Removes the account from the device at once, also when the server is unreachable. */
export const disconnectAccount =
  () =>
  async (dispatch, getState, {cloudFolder}) => {
    const {cloudTokens} = selectSettings(getState());
    dispatch(cancelAwaitingUploads());
    dispatch(
      updateSettings({
        cloudConnected: false,
        cloudEmail: '',
        cloudTokens: null,
      }),
    );
    if (cloudTokens) {
      await Promise.allSettled([cloudFolder.disconnect(cloudTokens)]);
    }
  };
