// Each modulePath is relative to the project root and has forward slashes.

const DEVELOPMENT_DIRECTORY_PATTERN = /^(bench|dev|e2e|scripts|test)\//;
const TEST_FILE_PATTERN = /\.test\.jsx?$/;
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Returns the innermost package's directory, or null for a project file. */
function getPackagePath(modulePath) {
  return modulePath.match(PACKAGE_PATH_PATTERN)?.[0] ?? null;
}

/** `lockedPackages` is the `packages` object of package-lock.json. */
function isDevelopmentModule(modulePath, lockedPackages) {
  const packagePath = getPackagePath(modulePath);
  if (packagePath === null) {
    return (
      DEVELOPMENT_DIRECTORY_PATTERN.test(modulePath) ||
      TEST_FILE_PATTERN.test(modulePath)
    );
  }
  const lockedPackage = lockedPackages[packagePath];
  if (!lockedPackage) {
    throw new Error(`${packagePath} is missing from package-lock.json`);
  }
  return Boolean(lockedPackage.dev || lockedPackage.devOptional);
}

module.exports = {getPackagePath, isDevelopmentModule};
