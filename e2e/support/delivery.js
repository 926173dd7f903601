import devLogin from '../../dev/server/devLogin.json';
import {API_URL} from './apiServer';

export const UNAUTHORIZED_PATTERN = /status of 401/;

/** Fills in the Cloud account screen, by default with the dev login on the real server. */
export async function fillSignInForm(app, fields) {
  const {serverAddress, email, password} = {
    serverAddress: API_URL,
    ...devLogin,
    ...fields,
  };
  await app.fillField('Server address', serverAddress);
  await app.fillField('Mail address', email);
  await app.fillField('Password', password);
}

/** Starts the first upload from the Report preview. */
export async function signInAndUpload(app) {
  await app.pressButton('Upload to cloud folder');
  await fillSignInForm(app);
  await app.pressButton('Sign in and upload');
}
