import {createDocumentRecord} from '../src/domain/documents';
import {createFilePath, createId, createTimestamp} from '../src/domain/records';
import {buildTake, DAY_ID, PROJECT_ID} from './builders';

// Builders of the records that reference a file.

export function buildMemo(takeId, projectId = PROJECT_ID) {
  return {
    id: createId(),
    takeId,
    filePath: createFilePath(projectId, 'memos', 'm4a'),
    durationMs: 4200,
    kind: 'comment',
  };
}

export function buildTakeWithMemo(fields) {
  const take = buildTake(fields);
  return {...take, memos: [buildMemo(take.id)]};
}

export function buildDocument({projectId = PROJECT_ID, ...fields} = {}) {
  return createDocumentRecord({
    projectId,
    dayId: null,
    kind: 'script',
    title: 'Shooting script',
    filePath: createFilePath(projectId, 'documents', 'pdf'),
    pages: 96,
    ...fields,
  });
}

export function buildReport({projectId = PROJECT_ID, ...fields} = {}) {
  return {
    id: createId(),
    projectId,
    dayId: DAY_ID,
    filePath: createFilePath(projectId, 'reports', 'pdf'),
    generatedAt: createTimestamp(),
    isOutdated: false,
    uploadState: 'none',
    uploadedPath: null,
    shareUrl: null,
    hasEarlierUpload: false,
    error: null,
    ...fields,
  };
}
