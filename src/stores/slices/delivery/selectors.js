import {selectSettings} from '../settings/selectors';

export const ACCOUNT_STATUS = {
  signedOut: 'signedOut',
  connected: 'connected',
  expired: 'expired',
};

/** An account is expired when it lost its tokens without the user disconnecting it. */
export function selectAccountStatus(state) {
  const {cloudConnected, cloudEmail} = selectSettings(state);
  if (cloudConnected) {
    return ACCOUNT_STATUS.connected;
  }
  return cloudEmail ? ACCOUNT_STATUS.expired : ACCOUNT_STATUS.signedOut;
}

/** Undefined while the day has no running upload. */
export const selectUploadProgress = (state, dayId) => state.delivery[dayId];
