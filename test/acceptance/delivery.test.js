import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {screen} from '@testing-library/react-native';
import {createFakeCloudFolder} from '../../dev/fakeCloudFolder';
import {CLOUD_FAILURE} from '../../src/domain/delivery/cloudFailure';
import {DAY_ID} from '../builders';
import {openDeliveryPanel} from '../deliveryScenario';
import {pressButton} from '../interactions';
import {createTestServices} from '../testServices';

let app;
let cloudFolder;

const getReport = () => app.store.getState().reports[DAY_ID];

beforeEach(async () => {
  const environment = createTestServices();
  cloudFolder = createFakeCloudFolder(environment.fakes);
  environment.services.cloudFolder = cloudFolder;
  app = await openDeliveryPanel({environment});
});

afterEach(() => cloudFolder.deleteDirectory());

it('acceptance 8: an upload in airplane mode fails, and Retry succeeds once the connection returns', async () => {
  app.fakes.netInfo.isConnected = false;
  await pressButton('Upload to cloud folder');
  expect(getReport().uploadState).toBe('failed');
  expect(screen.getByText('No connection')).toBeVisible();

  app.fakes.netInfo.isConnected = true;
  await pressButton('Retry');
  const {uploadState, uploadedPath, filePath} = getReport();
  expect(uploadState).toBe('uploaded');
  expect(readFileSync(join(cloudFolder.directory, uploadedPath))).toEqual(
    app.fakes.fileSystem.getBytes(
      app.services.fileStorage.getAbsolutePath(filePath),
    ),
  );
});

it('acceptance 8: a network error fails the upload as airplane mode does', async () => {
  cloudFolder.failure = CLOUD_FAILURE.noConnection;
  await pressButton('Upload to cloud folder');
  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
});
