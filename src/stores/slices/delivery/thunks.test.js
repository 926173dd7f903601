import devLogin from '../../../../dev/server/devLogin.json';
import {
  buildDay,
  buildState,
  buildTake,
  DAY_ID,
  PROJECT_ID,
} from '../../../../test/builders';
import {SERVER_URL} from '../../../../test/fakes/cloudServer';
import {openStore} from '../../../../test/openStore';
import {seedStorage} from '../../../../test/seedStorage';
import {createTestServices} from '../../../../test/testServices';
import {removeDay} from '../../actions';
import {generateReport} from '../reports/thunks';
import {updateSettings} from '../settings';
import {flushStorage} from '../storageStatus/thunks';
import {connectAccount, disconnectAccount} from './accountThunks';
import {mailReport, shareReportPdf} from './shareThunks';
import {uploadReport} from './uploadThunks';

const OTHER_DAY_ID = 'day-2';

let services;
let fakes;
let server;
let store;

const getReport = (dayId = DAY_ID) => store.getState().reports[dayId];
const getSettings = () => store.getState().settings;
const getRequestUrls = () => server.requests.map(request => request.url);
const uploadDay = (dayId = DAY_ID) => store.dispatch(uploadReport(dayId));
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const editReportHeader = () =>
  store.dispatch(updateSettings({mixerName: 'Edited'}));
const signIn = () =>
  store.dispatch(connectAccount({serverAddress: SERVER_URL, ...devLogin}));

function getReportBytes() {
  return fakes.fileSystem.getBytes(
    services.fileStorage.getAbsolutePath(getReport().filePath),
  );
}

/** Starts an upload that stops at its request for `url`. Resolves a function that completes it. */
async function startPausedUpload(url = '/upload') {
  const resumeRequests = server.pauseRequests(url);
  const upload = uploadDay();
  await flushPromises();
  return () => {
    resumeRequests();
    return upload;
  };
}

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  ({services, fakes} = createTestServices());
  server = fakes.cloudServer;
  await seedStorage(
    services,
    buildState({
      days: [
        buildDay(),
        buildDay({id: OTHER_DAY_ID, dayNumber: 2, isCurrent: false}),
      ],
      takes: [buildTake(), buildTake({dayId: OTHER_DAY_ID})],
      settings: server.createSignedInSettings(),
    }),
  );
  store = await openStore(services);
});

describe('uploadReport', () => {
  it('stores the bytes of the report at uploadedPath', async () => {
    await uploadDay();
    const file = server.files.get(getReport().uploadedPath);
    expect(Buffer.from(await file.arrayBuffer())).toEqual(getReportBytes());
  });

  it('sends no request while offline', async () => {
    fakes.netInfo.isConnected = false;
    await uploadDay();
    expect(server.requests).toEqual([]);
  });

  it('fails with "No connection" on a network error', async () => {
    server.isReachable = false;
    await uploadDay();
    expect(getReport()).toMatchObject({
      uploadState: 'failed',
      error: 'No connection',
    });
  });

  it('fails and aborts the request after 30 s', async () => {
    await startPausedUpload();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(getReport().uploadState).toBe('uploading');
    await jest.advanceTimersByTimeAsync(1);
    expect(getReport()).toMatchObject({
      uploadState: 'failed',
      error: 'The server took too long to answer',
    });
    expect(server.requests[0].signal.aborted).toBe(true);
  });

  it.each([
    [409, {code: 'path_conflict'}, /refused the target folder/],
    [413, '<html>', /too large/],
    [415, {code: 'not_a_pdf'}, /couldn’t read the PDF/],
    [502, '<html>', /has a problem/],
    [507, {code: 'storage_full'}, /is full/],
    [404, '<html>', /isn’t your cloud server/],
    [200, '<html>Hotel Wi-Fi', /isn’t your cloud server/],
    [
      200,
      {path: 'a.pdf', link: 'file:///a', link_expires_at: ''},
      /isn’t your cloud server/,
    ],
  ])('fails on status %i with body %j', async (status, data, expectedError) => {
    server.setNextResponses('/upload', {status, data});
    await uploadDay();
    expect(getReport()).toMatchObject({
      uploadState: 'failed',
      error: expect.stringMatching(expectedError),
    });
  });

  it('sends one request for two calls at once', async () => {
    await Promise.all([uploadDay(), uploadDay()]);
    expect(getRequestUrls()).toEqual(['/upload']);
  });

  it('sends nothing when the outdated report cannot be regenerated', async () => {
    await store.dispatch(generateReport(DAY_ID));
    editReportHeader();
    fakes.fileSystem.isDiskFull = true;
    await expect(uploadDay()).rejects.toThrow();
    expect(server.requests).toEqual([]);
  });

  it('does not mark a report that was regenerated during the upload', async () => {
    const completeUpload = await startPausedUpload();
    await store.dispatch(generateReport(DAY_ID));
    await completeUpload();
    expect(getReport().uploadState).toBe('none');
  });

  it('leaves no state when the day is deleted during the upload', async () => {
    const completeUpload = await startPausedUpload();
    store.dispatch(removeDay({projectId: PROJECT_ID, dayId: DAY_ID}));
    await completeUpload();
    expect(getReport()).toBeUndefined();
    expect(store.getState().delivery).toEqual({});
  });

  it('ignores a progress event after the upload', async () => {
    await uploadDay();
    server.requests[0].onUploadProgress({progress: 1});
    expect(store.getState().delivery).toEqual({});
  });
});

describe('after status 401', () => {
  beforeEach(() => server.expireAccessTokens());

  it('refreshes once and repeats the upload', async () => {
    await uploadDay();
    expect(getRequestUrls()).toEqual(['/upload', '/auth/refresh', '/upload']);
    expect(getReport().uploadState).toBe('uploaded');
  });

  it('persists the rotated refresh token', async () => {
    await uploadDay();
    await store.dispatch(flushStorage());
    store = await openStore(services);
    expect([...server.refreshTokens]).toEqual([
      getSettings().cloudTokens.refreshToken,
    ]);
  });

  it('shares one refresh between concurrent uploads', async () => {
    const completeUpload = await startPausedUpload('/auth/refresh');
    const otherUpload = uploadDay(OTHER_DAY_ID);
    await flushPromises();
    await Promise.all([completeUpload(), otherUpload]);
    expect(
      getRequestUrls().filter(url => url === '/auth/refresh'),
    ).toHaveLength(1);
    expect(server.files.size).toBe(2);
  });

  it('disconnects the account when the refresh is refused', async () => {
    server.expireLogins();
    await uploadDay();
    expect(getSettings()).toMatchObject({
      cloudConnected: false,
      cloudTokens: null,
    });
  });

  it('disconnects the account when the repeat is refused', async () => {
    const response = {status: 401, data: {code: 'invalid_access_token'}};
    server.setNextResponses('/upload', response, response);
    await uploadDay();
    expect(server.requests).toHaveLength(3);
    expect(getSettings().cloudConnected).toBe(false);
  });

  it('keeps the account when the refresh gets status 503', async () => {
    server.setNextResponses('/auth/refresh', {
      status: 503,
      data: {code: 'database_unavailable'},
    });
    await uploadDay();
    expect(getReport().uploadState).toBe('failed');
    expect(getSettings().cloudConnected).toBe(true);
  });

  it('discards tokens that arrive after a disconnect', async () => {
    server.setNextResponses('/auth/logout', {status: 503});
    const completeUpload = await startPausedUpload('/auth/refresh');
    await store.dispatch(disconnectAccount());
    await completeUpload();
    expect(getSettings().cloudTokens).toBeNull();
  });

  it('neither uses nor disconnects an account that was connected during the upload', async () => {
    const completeUpload = await startPausedUpload();
    store.dispatch(
      updateSettings({
        ...server.createSignedInSettings(),
        cloudEmail: 'other@example.com',
      }),
    );
    await completeUpload();
    expect(getRequestUrls()).toEqual(['/upload']);
    expect(getSettings().cloudConnected).toBe(true);
  });

  it('sends tokens only to the server that issued them', async () => {
    store.dispatch(
      updateSettings({serverAddress: 'https://other.example.com'}),
    );
    await uploadDay();
    await store.dispatch(disconnectAccount());
    expect(server.requests.map(request => request.baseURL)).toEqual(
      Array(4).fill(SERVER_URL),
    );
  });
});

describe('connectAccount', () => {
  it('stores neither a token nor the password outside the keychain', async () => {
    await signIn();
    await store.dispatch(flushStorage());
    const {keyValueStorage} = services;
    const rows = JSON.stringify(
      await keyValueStorage.getMany(await keyValueStorage.getAllKeys()),
    );
    expect(rows).toContain(devLogin.email);
    expect(rows).not.toMatch(new RegExp(`-token-|${devLogin.password}`));
  });

  it('continues each upload that the expired login stopped', async () => {
    server.expireLogins();
    await Promise.all([uploadDay(), uploadDay(OTHER_DAY_ID)]);
    await signIn();
    await flushPromises();
    expect(server.files.size).toBe(2);
  });

  it('does not continue an upload into a different account', async () => {
    store.dispatch(updateSettings({cloudEmail: 'previous@example.com'}));
    server.expireLogins();
    await uploadDay();
    await signIn();
    await flushPromises();
    expect(getReport().uploadState).toBe('none');
  });
});

describe('disconnectAccount', () => {
  it('revokes the login on the server', async () => {
    await store.dispatch(disconnectAccount());
    expect(server.refreshTokens.size).toBe(0);
  });

  it('empties the keychain when the server is unreachable', async () => {
    server.isReachable = false;
    await store.dispatch(disconnectAccount());
    await store.dispatch(flushStorage());
    expect(await services.secureStorage.getItem('cloudTokens')).toBeNull();
  });
});

it.each([
  ['uploadReport', uploadReport],
  ['mailReport', mailReport],
  ['shareReportPdf', shareReportPdf],
])('%s regenerates an outdated report first', async (_name, deliverReport) => {
  await store.dispatch(generateReport(DAY_ID));
  editReportHeader();
  await store.dispatch(deliverReport(DAY_ID));
  expect(fakes.htmlToPdf.lastOptions.html).toContain('Edited');
});

it.each([
  ['mailReport', mailReport],
  ['shareReportPdf', shareReportPdf],
])(
  '%s attaches the report under a readable name',
  async (_name, deliverReport) => {
    await store.dispatch(deliverReport(DAY_ID));
    expect(fakes.shareLibrary.presentations[0].attachment).toEqual({
      fileName: 'Night Run - Day 1 - 2027-01-09 - Sound Report.pdf',
      bytes: getReportBytes(),
    });
  },
);
