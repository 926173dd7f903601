// Runs index.js and the real adapters of src/services/native/ over fakes of the native libraries.

// The testing library is required inside a hook, where it cannot register its own cleanup.
import '@testing-library/react-native/dont-cleanup-after-each';
import {name as appName} from '../app.json';
import {createFakeBleManager} from './fakes/bleManager';
import {createFakeFileSystem} from './fakes/fileSystem';
import {createFakeHtmlToPdf} from './fakes/htmlToPdf';
import {createFakeKeyValueStorage} from './fakes/keyValueStorage';
import {createFakeNetInfo} from './fakes/netInfo';
import {createFakePermissionLibrary} from './fakes/permissionLibrary';
import {createFakePickerLibrary} from './fakes/pickerLibrary';
import {createFakeShareLibrary} from './fakes/shareLibrary';
import {createFakeSliceFile} from './fakes/sliceFile';
import {createFakeSound} from './fakes/sound';
import {createFakeUdp} from './fakes/udp';
import {createFakeWakeLock} from './fakes/wakeLock';
import {createFakeBonjour} from './fakes/zeroconf';
import {createTestServices} from './testServices';

// With an empty Jest cache, the first start also transforms every module.
const START_TIMEOUT_MS = 300_000;

const DEVICES = [
  {OS: 'ios', Version: '26.0'},
  {OS: 'android', Version: 36},
];

/** Returns the exports of each native library by its package name. */
function createFakeLibraries(device) {
  const platform = device.OS;
  const fileSystem = createFakeFileSystem({platform});
  const keyValueStorage = createFakeKeyValueStorage();
  const wakeLock = createFakeWakeLock();
  return {
    '@dr.pogodin/react-native-fs': fileSystem,
    '@react-native-async-storage/async-storage': {
      createAsyncStorage: () => keyValueStorage,
    },
    '@react-native-community/datetimepicker': 'DateTimePicker',
    '@react-native-community/netinfo': createFakeNetInfo(),
    '@react-native-documents/picker': createFakePickerLibrary({
      fileSystem,
      platform,
    }),
    '@sayem314/react-native-keep-awake': {
      activateKeepAwake: wakeLock.acquireLock,
      deactivateKeepAwake: wakeLock.releaseLock,
    },
    'react-native-ble-plx': {
      BleManager: jest.fn(() => createFakeBleManager({bridges: [], platform})),
    },
    'react-native-blob-util': {fs: {slice: createFakeSliceFile(fileSystem)}},
    'react-native-html-to-pdf': createFakeHtmlToPdf({fileSystem, platform}),
    'react-native-keychain': {
      getGenericPassword: async () => false,
      resetGenericPassword: async () => true,
    },
    'react-native-nitro-sound': createFakeSound({fileSystem, platform}),
    'react-native-pdf': 'Pdf',
    'react-native-permissions': createFakePermissionLibrary(device),
    'react-native-share': createFakeShareLibrary({fileSystem, platform}),
    'react-native-udp': {createSocket: jest.fn(createFakeUdp().createSocket)},
    'react-native-video': 'Video',
    'react-native-zeroconf': jest.fn(createFakeBonjour().createZeroconf),
  };
}

/** Evaluates index.js in a new module registry and returns the component that it registers. */
function loadRootComponent(device, libraries) {
  jest.resetModules();
  for (const [packageName, library] of Object.entries(libraries)) {
    jest.doMock(packageName, () => library);
  }
  const {AppRegistry, Platform} = require('react-native');
  Object.defineProperties(Platform, {
    OS: {value: device.OS},
    Version: {value: device.Version},
    select: {
      value: values => values[device.OS] ?? values.native ?? values.default,
    },
  });
  const providersByName = new Map();
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provider) =>
      providersByName.set(name, provider),
    );
  require('../index');
  return providersByName.get(appName)();
}

describe.each(DEVICES)('index.js on $OS', device => {
  let libraries;
  let view;
  let interactions;

  async function createProject() {
    await interactions.pressButton('New project');
    await interactions.fillField('Project name', 'Night Run');
    await interactions.pressButton('Create project');
    await interactions.advanceTime(1000);
  }

  beforeEach(async () => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
    libraries = createFakeLibraries(device);
    const Root = loadRootComponent(device, libraries);

    // Required after the reset, so that they share the app's instance of React.
    const {createElement} = require('react');
    const {render} = require('@testing-library/react-native');
    interactions = require('./interactions');
    interactions.installFakeAppState();
    view = render(createElement(Root));
    await interactions.advanceTime(0);
  }, START_TIMEOUT_MS);

  afterEach(() => view.unmount());

  it('starts with an empty project list', () => {
    expect(view.getByText('Create your first project.')).toBeTruthy();
  });

  it('opens a new project', async () => {
    await createProject();
    expect(view.getByRole('heading', {name: 'Night Run'})).toBeTruthy();
  });

  it('writes a new project to AsyncStorage', async () => {
    await createProject();
    const {rows} =
      libraries[
        '@react-native-async-storage/async-storage'
      ].createAsyncStorage();
    expect([...rows.values()]).toContainEqual(
      expect.stringContaining('Night Run'),
    );
  });

  it('requests no permission', async () => {
    await createProject();
    expect(libraries['react-native-permissions'].requestedPermissions).toEqual(
      [],
    );
  });

  // On iOS, each of these shows a permission prompt.
  it('creates no Bluetooth manager, UDP socket or Bonjour browser', async () => {
    await createProject();
    expect(libraries['react-native-ble-plx'].BleManager).not.toHaveBeenCalled();
    expect(libraries['react-native-udp'].createSocket).not.toHaveBeenCalled();
    expect(libraries['react-native-zeroconf']).not.toHaveBeenCalled();
  });

  it('passes App the same service names as createTestServices', () => {
    const App = require('../src/App').default;
    const {services} = view.UNSAFE_getByType(App).props;
    expect(Object.keys(services).sort()).toEqual(
      Object.keys(createTestServices().services).sort(),
    );
  });
});
