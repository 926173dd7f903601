import {getChangedKeys, getDifference} from '../changes';

const PROJECTS_DIRECTORY = 'projects';

// Excludes "." and ".." segments, so a damaged record cannot name another directory.
const PROJECT_PATH_PATTERN = /^projects(\/[^./][^/]*)+$/;

const isProjectDirectory = path => path.split('/').length === 2;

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

function containsRetainedFile(state, directoryPath) {
  return Object.values(state.retainedFiles)
    .flat()
    .some(filePath => filePath.startsWith(`${directoryPath}/`));
}

/** Deletes the files and project directories that lost their last reference. */
export function createFileCleaner(fileStorage) {
  const candidatePaths = new Set();
  let deletions;

  function addCandidates(paths) {
    paths
      .filter(path => PROJECT_PATH_PATTERN.test(path))
      .forEach(path => candidatePaths.add(path));
  }

  async function deletePath(path) {
    // The cache holds copies of the reports that were shared.
    if (isProjectDirectory(path)) {
      await fileStorage.deleteExports();
    }
    await fileStorage.deletePath(path);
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

    /**
     * `state` must be completely stored. Resolves when every deletion so far has ended.
     * The next start repeats a deletion that fails.
     */
    async deleteUnreferencedPaths(state) {
      const paths = [...candidatePaths].filter(
        path => !containsRetainedFile(state, path),
      );
      if (paths.length > 0) {
        paths.forEach(path => candidatePaths.delete(path));
        deletions = Promise.allSettled([
          deletions,
          ...getDifference(paths, getReferencedPaths(state)).map(deletePath),
        ]);
      }
      await deletions;
    },
  };
}
