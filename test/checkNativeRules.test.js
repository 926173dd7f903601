import {packages as lockedPackages} from '../package-lock.json';
import {getPackagePath, isDevelopmentModule} from '../scripts/checkNativeRules';

describe('getPackagePath', () => {
  it.each([
    ['src/App.jsx', null],
    ['node_modules/axios/lib/axios.js', 'node_modules/axios'],
    ['node_modules/@scope/name/index.js', 'node_modules/@scope/name'],
    ['node_modules/a/node_modules/b/index.js', 'node_modules/a/node_modules/b'],
  ])('maps %s to %s', (modulePath, expectedPath) => {
    expect(getPackagePath(modulePath)).toBe(expectedPath);
  });
});

describe('isDevelopmentModule', () => {
  it.each([
    'bench/storage.js',
    'dev/main.jsx',
    'e2e/report.spec.js',
    'test/fakes/fileSystem.js',
    'src/domain/timecode.test.js',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/pdfjs-dist/build/pdf.mjs',
    'node_modules/@react-native/jest-preset/jest/setup.js',
  ])('returns true for %s', modulePath => {
    expect(isDevelopmentModule(modulePath, lockedPackages)).toBe(true);
  });

  it.each([
    'index.js',
    'src/domain/timecode.js',
    'node_modules/@babel/runtime/helpers/defineProperty.js',
    'node_modules/react-native/dev/index.js',
  ])('returns false for %s', modulePath => {
    expect(isDevelopmentModule(modulePath, lockedPackages)).toBe(false);
  });

  it('throws for a package that is missing from the lock file', () => {
    expect(() =>
      isDevelopmentModule('node_modules/extraneous/index.js', lockedPackages),
    ).toThrow('node_modules/extraneous is missing from package-lock.json');
  });
});
