import axios, {AxiosError} from 'axios';
import {createCloudServices} from '../../test/cloudServices';
import {createFakeNetInfo} from '../../test/fakes/netInfo';

const EXPIRED_TOKEN = 'expired';

/** Returns `cloudFolder` and `networkStatus`. Requests go to the real server. */
export function createPreviewCloudServices({faults, fileSystem}) {
  const netInfo = createFakeNetInfo();
  const sendRequest = axios.getAdapter('xhr');
  let isLoginExpired = false;

  faults.registerFault('offline', 'Offline', isOn => {
    netInfo.isConnected = !isOn;
  });
  faults.registerFault(
    'loginExpired',
    'Expired login (until the next sign-in)',
    isOn => {
      isLoginExpired = isOn;
    },
  );

  async function sendWithFaults(config) {
    if (!netInfo.isConnected) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    // The server itself rejects the replaced tokens.
    if (isLoginExpired && config.url === '/upload') {
      config.headers.set('Authorization', `Bearer ${EXPIRED_TOKEN}`);
    }
    if (isLoginExpired && config.url === '/auth/refresh') {
      config.data = JSON.stringify({refresh_token: EXPIRED_TOKEN});
    }
    if (config.url === '/auth/login') {
      isLoginExpired = false;
    }
    return sendRequest(config);
  }

  return createCloudServices({adapter: sendWithFaults, fileSystem, netInfo});
}
