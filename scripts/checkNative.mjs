// Runs the steps of an iOS and an Android release build that need no platform
// SDK: bundling, Hermes compilation, autolinking and codegen.
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {getPackagePath, isDevelopmentModule} from './checkNativeRules.js';

const PLATFORMS = ['ios', 'android'];
const PROJECT_ROOT = path.dirname(import.meta.dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/native');
const TEMPORARY_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'tmp');
const REACT_NATIVE_PATH = 'node_modules/react-native';
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const getProjectPath = absolutePath =>
  path.relative(PROJECT_ROOT, absolutePath).replaceAll(path.sep, '/');

function assertEmpty(items, message) {
  if (items.length > 0) {
    throw new Error([`${message}:`, ...items].join('\n  '));
  }
}

/** Returns the command's stdout, or throws an error that holds its output. */
function runCommand(command, args) {
  const {error, status, stderr, stdout} = spawnSync(command, args, {
    encoding: 'utf8',
    // Codegen does not remove its temporary directories.
    env: {...process.env, TMPDIR: TEMPORARY_DIRECTORY},
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

const runReactNativeCli = args =>
  runCommand(process.execPath, [`${REACT_NATIVE_PATH}/cli.js`, ...args]);

/** Writes the release bundle to `bundlePath` and returns its module paths. */
function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle pass unminified source to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  return readJson(sourceMapPath).sources.map(getProjectPath);
}

function compileBytecode(platform, bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_BY_HOST[host]) {
    console.warn(`${platform}: skipped Hermes, which has no ${host} compiler`);
    return;
  }
  runCommand(path.resolve(HERMESC_DIRECTORY, HERMESC_BY_HOST[host]), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: compiled Hermes bytecode`);
}

function hasNativeCode(packagePath) {
  return fs
    .readdirSync(packagePath)
    .some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));
}

function checkAutolinking(platform, linkedLibraries, modulePaths) {
  const declaredPaths = Object.keys(readJson('package.json').dependencies).map(
    packageName => `node_modules/${packageName}`,
  );
  // Autolinking skips transitive dependencies, which a bundle can still import.
  const bundledPaths = modulePaths.map(getPackagePath).filter(Boolean);
  const linkedPaths = [
    REACT_NATIVE_PATH,
    ...linkedLibraries.map(library => getProjectPath(library.root)),
  ];
  assertEmpty(
    [...new Set([...declaredPaths, ...bundledPaths])]
      .filter(hasNativeCode)
      .filter(packagePath => !linkedPaths.includes(packagePath)),
    `Native packages are not autolinked on ${platform}`,
  );
  console.log(`${platform}: autolinked ${linkedLibraries.length} libraries`);
}

function checkCodegen(platform, linkedLibraries) {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const generatedPaths = fs.readdirSync(codegenDirectory, {recursive: true});
  const specNames = linkedLibraries
    .map(library => readJson(path.join(library.root, 'package.json')))
    .map(packageJson => packageJson.codegenConfig?.name)
    .filter(Boolean);
  assertEmpty(
    specNames.filter(
      specName => !generatedPaths.some(filePath => filePath.includes(specName)),
    ),
    `Codegen generated no ${platform} source for specs`,
  );
  console.log(`${platform}: generated source for ${specNames.length} specs`);
}

function checkPlatform(platform, libraries) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.jsbundle');
  const modulePaths = buildBundle(platform, bundlePath);
  const lockedPackages = readJson('package-lock.json').packages;
  assertEmpty(
    modulePaths.filter(modulePath =>
      isDevelopmentModule(modulePath, lockedPackages),
    ),
    `The ${platform} bundle contains development-only modules`,
  );
  console.log(`${platform}: bundled ${modulePaths.length} modules`);

  compileBytecode(platform, bundlePath);

  const linkedLibraries = libraries.filter(
    library => library.platforms[platform],
  );
  checkAutolinking(platform, linkedLibraries, modulePaths);
  checkCodegen(platform, linkedLibraries);
}

process.chdir(PROJECT_ROOT);
fs.rmSync(OUTPUT_DIRECTORY, {force: true, recursive: true});
fs.mkdirSync(TEMPORARY_DIRECTORY, {recursive: true});

try {
  const {dependencies} = JSON.parse(runReactNativeCli(['config']));
  for (const platform of PLATFORMS) {
    checkPlatform(platform, Object.values(dependencies));
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  fs.rmSync(TEMPORARY_DIRECTORY, {force: true, recursive: true});
}
