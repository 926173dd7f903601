import {createTestServices} from './testServices';

/** Returns a `renderApp` environment that holds `files`, a map of relative paths to bytes. */
export function createEnvironmentWithFiles(files) {
  const environment = createTestServices();
  for (const [filePath, bytes] of Object.entries(files)) {
    const path = environment.services.fileStorage.getAbsolutePath(filePath);
    environment.fakes.fileSystem.files.set(path, bytes);
  }
  return environment;
}

/** Returns the absolute path of every file, temporary and cached ones included. */
export const listAllFiles = fakes => [...fakes.fileSystem.files.keys()];
