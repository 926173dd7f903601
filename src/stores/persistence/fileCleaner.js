import {getChangedKeys, getDifference} from './changes';

const PROJECTS_DIRECTORY = 'projects';

// Excludes "." and ".." segments, so a damaged record cannot name another directory.
const PROJECT_PATH_PATTERN = /^projects(\/[^./][^/]*)+$/;

/** For each slice, returns the paths that one of its values references. */
const PATH_GETTERS = {
  projects: project => [`${PROJECTS_DIRECTORY}/${project.id}`],
  documents: document => [document.filePath],
  reports: report => [report.filePath],
  takes: takes => takes.flatMap(take => take.memos).map(memo => memo.filePath),
  retainedFiles: filePaths => filePaths,
};

function getReferencedPaths(state) {
  return Object.entries(PATH_GETTERS).flatMap(([sliceName, getPaths]) =>
    Object.values(state[sliceName]).flatMap(getPaths),
  );
}

function getDereferencedPaths(previous, next) {
  return Object.entries(PATH_GETTERS).flatMap(([sliceName, getPaths]) => {
    const getPathsAtKey = (state, key) =>
      key in state[sliceName] ? getPaths(state[sliceName][key]) : [];
    return getChangedKeys(previous[sliceName], next[sliceName]).flatMap(key =>
      getDifference(getPathsAtKey(previous, key), getPathsAtKey(next, key)),
    );
  });
}

/** Deletes the files and project directories that lost their last reference. */
export function createFileCleaner(fileStorage) {
  const candidatePaths = new Set();

  function addCandidates(paths) {
    paths
      .filter(path => PROJECT_PATH_PATTERN.test(path))
      .forEach(path => candidatePaths.add(path));
  }

  return {
    trackChange(previousState, nextState) {
      addCandidates(getDereferencedPaths(previousState, nextState));
    },

    /** Tracks the paths that exist at the time of the call. A file that a feature creates later is not one. */
    async trackExistingPaths() {
      try {
        addCandidates(await fileStorage.listFiles(PROJECTS_DIRECTORY));
        addCandidates(await fileStorage.listDirectories(PROJECTS_DIRECTORY));
      } catch {
        // The next start lists them again.
      }
    },

    /** `state` must be completely stored. The next start repeats a deletion that fails. */
    async deleteUnreferencedPaths(state) {
      const retainedPaths = Object.values(state.retainedFiles).flat();
      const containsRetainedFile = path =>
        retainedPaths.some(filePath => filePath.startsWith(`${path}/`));
      const paths = [...candidatePaths].filter(
        path => !containsRetainedFile(path),
      );
      if (paths.length === 0) {
        return;
      }
      paths.forEach(path => candidatePaths.delete(path));
      await Promise.allSettled(
        getDifference(paths, getReferencedPaths(state)).map(path =>
          fileStorage.deletePath(path),
        ),
      );
    },
  };
}
