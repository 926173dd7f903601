import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import {name as componentName} from '../app.json';
import {version} from '../package.json';

const ANDROID_MAIN = 'android/app/src/main';

const resolvePath = filePath => path.join(__dirname, '..', filePath);
const readBytes = filePath => fs.readFileSync(resolvePath(filePath));
const readText = filePath => readBytes(filePath).toString();

function readAndroidXml(filePath) {
  return new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    isArray: tagName => tagName === 'exclude',
    removeNSPrefix: true,
  }).parse(readText(`${ANDROID_MAIN}/${filePath}`));
}

const fontFileNames = fs
  .readdirSync(resolvePath('assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

describe('iOS project', () => {
  const infoPlist = plist.parse(readText('ios/Tailslate/Info.plist'));
  const xcodeProject = readText('ios/Tailslate.xcodeproj/project.pbxproj');

  it('starts the component named in app.json', () => {
    expect(readText('ios/Tailslate/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  it('has the version in package.json in every configuration', () => {
    const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

    expect(new Set(versions)).toEqual(new Set([version]));
  });

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    const {UISceneConfigurations} = infoPlist.UIApplicationSceneManifest;

    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });

  it.each(fontFileNames)('links %s', fileName => {
    expect(infoPlist.UIAppFonts).toContain(fileName);
    expect(xcodeProject).toContain(`${fileName} in Resources`);
  });

  it('registers the icon font', () => {
    expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });

  it.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
  ])('defines %s', key => {
    expect(infoPlist[key]).toMatch(/\S/);
  });

  it('compiles the Bluetooth and microphone permission handlers', () => {
    expect(readText('ios/Podfile')).toContain(
      "setup_permissions(['Bluetooth', 'Microphone'])",
    );
  });

  it.each(['_http._tcp', '_rtsp._tcp', '_tailslate-tc._udp', '_tdstream._tcp'])(
    'allows discovery of %s',
    serviceType => {
      expect(infoPlist.NSBonjourServices).toContain(serviceType);
    },
  );

  it('declares the Bluetooth background mode', () => {
    expect(infoPlist.UIBackgroundModes).toContain('bluetooth-central');
  });

  it('allows HTTP for the local network and media only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsArbitraryLoadsForMedia: true,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('Android project', () => {
  const {manifest} = readAndroidXml('AndroidManifest.xml');
  const appBuildScript = readText('android/app/build.gradle');

  const findPermission = permissionName =>
    manifest['uses-permission'].find(
      ({name}) => name === `android.permission.${permissionName}`,
    );

  it('starts the component named in app.json', () => {
    expect(
      readText(`${ANDROID_MAIN}/java/com/tailslate/app/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  it('has the version in package.json', () => {
    expect(appBuildScript).toContain(`versionName "${version}"`);
  });

  it.each(fontFileNames)('has an identical copy of %s', fileName => {
    const linkedFont = readBytes(`${ANDROID_MAIN}/assets/fonts/${fileName}`);

    expect(linkedFont.equals(readBytes(`assets/fonts/${fileName}`))).toBe(true);
  });

  it.each(['BLUETOOTH_CONNECT', 'INTERNET', 'RECORD_AUDIO'])(
    'requests %s on every API level',
    permissionName => {
      expect(findPermission(permissionName)).toEqual({
        name: expect.any(String),
      });
    },
  );

  it('scans for Bluetooth devices without location access', () => {
    expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe(
      'neverForLocation',
    );
  });

  it.each(['ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'])(
    'requests %s up to API 30',
    permissionName => {
      expect(findPermission(permissionName).maxSdkVersion).toBe('30');
    },
  );

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s from the merged manifest',
    permissionName => {
      expect(findPermission(permissionName).node).toBe('remove');
    },
  );

  it('allows HTTP streams in release builds', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('true');
  });

  it('compiles RTSP support into the video player', () => {
    expect(readText('android/build.gradle')).toContain(
      'useExoplayerRtsp = true',
    );
  });

  it('does not sign release builds with the debug key', () => {
    expect(appBuildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  describe('backup', () => {
    const KEYCHAIN_PATH = 'datastore/RN_KEYCHAIN.preferences_pb';
    const rules = readAndroidXml('res/xml/data_extraction_rules.xml')[
      'data-extraction-rules'
    ];
    const legacyRules = readAndroidXml('res/xml/backup_rules.xml')[
      'full-backup-content'
    ];

    const getExcludedPaths = section => section.exclude.map(rule => rule.path);

    it('is enabled with both rule files', () => {
      expect(manifest.application).toMatchObject({
        allowBackup: 'true',
        dataExtractionRules: '@xml/data_extraction_rules',
        fullBackupContent: '@xml/backup_rules',
      });
    });

    it('excludes project files and tokens from the cloud backup', () => {
      expect(getExcludedPaths(rules['cloud-backup'])).toEqual([
        'projects',
        KEYCHAIN_PATH,
      ]);
    });

    it('excludes only tokens from a device transfer', () => {
      expect(getExcludedPaths(rules['device-transfer'])).toEqual([
        KEYCHAIN_PATH,
      ]);
    });

    it('applies the cloud backup rules on API 30 and below', () => {
      expect(legacyRules).toEqual(rules['cloud-backup']);
    });
  });
});
