import {createPermissions} from '../src/services/permissions';
import {buildState, buildTake, DAY_ID} from './builders';
import {createFakePermissionLibrary} from './fakes/permissionLibrary';
import {buildFakeAudio} from './fakes/sound';
import {buildMemo} from './fileRecordBuilders';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';
import {createEnvironmentWithFiles} from './storedFiles';

export const openFirstTake = () => pressButton(/^Take 12 \/ A \/ 1/);

/**
 * Starts the app with two takes and opens the editor of the first, which has `memoCount`
 * memos of 4.2 s. `getMemos(takeIndex)` returns the memos that the store holds.
 */
export async function renderMemoSection({
  memoCount = 0,
  viewport,
  platform = 'ios',
} = {}) {
  const memos = Array.from({length: memoCount}, () => buildMemo('take-1'));
  const environment = createEnvironmentWithFiles(
    Object.fromEntries(
      memos.map(memo => [memo.filePath, buildFakeAudio(memo.durationMs)]),
    ),
  );
  const library = createFakePermissionLibrary({OS: platform});
  environment.fakes.permissionLibrary = library;
  environment.services.permissions = createPermissions({
    library,
    platform: library.platform,
  });

  const takes = [buildTake({id: 'take-1', memos}), buildTake({take: 2})];
  const app = await renderApp({
    state: buildState({takes}),
    environment,
    viewport,
  });
  await openFirstTake();
  return {
    ...app,
    getMemos: (takeIndex = 0) =>
      app.store.getState().takes[DAY_ID][takeIndex].memos,
  };
}
