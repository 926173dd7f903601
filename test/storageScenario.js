import {persistedReducers} from '../src/stores/reducers';
import {flushStorage} from '../src/stores/slices/storageStatus/thunks';
import {buildState} from './builders';
import {createStorageServices, openStore} from './openStore';
import {seedStorage} from './seedStorage';

export function getPersistedSlices(state) {
  return Object.fromEntries(
    Object.keys(persistedReducers).map(name => [name, state[name]]),
  );
}

/** The paths of the files that the records of `state` reference, sorted. */
export function getRecordFilePaths({documents, reports, takes}) {
  const memos = Object.values(takes)
    .flat()
    .flatMap(take => take.memos);
  return [...Object.values(documents), ...Object.values(reports), ...memos]
    .map(record => record.filePath)
    .sort();
}

export async function listProjectFiles({fileStorage}) {
  return (await fileStorage.listFiles('projects')).sort();
}

/** Writes a file whose content is its `filePath`. */
export async function writeFile({fileStorage, fileSystem}, filePath) {
  const absolutePath = await fileStorage.prepareFile(filePath);
  await fileSystem.writeFile(absolutePath, filePath, 'utf8');
}

/** Resolves services that hold `buildState(records)` and a file for each record that references one. */
export async function createSeededServices(records) {
  const services = createStorageServices();
  const state = buildState(records);
  for (const filePath of getRecordFilePaths(state)) {
    await writeFile(services, filePath);
  }
  await seedStorage(services, state);
  return services;
}

/** Resolves the store once the writes and deletions of its start-up have ended. */
export async function startStore(services) {
  const store = await openStore(services);
  await store.dispatch(flushStorage());
  return store;
}

export async function startSeededStore(records) {
  const services = await createSeededServices(records);
  return {services, store: await startStore(services)};
}

export async function getStateAfterRestart(services) {
  return (await startStore(services)).getState();
}

/** Suspends the next call of `object[methodName]`. Returns the function that resumes it. */
export function suspendNextCall(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumption = new Promise(resolve => {
    resume = resolve;
  });
  object[methodName] = async (...args) => {
    object[methodName] = method;
    await resumption;
    return method(...args);
  };
  return resume;
}
