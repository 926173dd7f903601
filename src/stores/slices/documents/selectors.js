import {createSelector} from '@reduxjs/toolkit';

export const selectDocumentById = (state, documentId) =>
  state.documents[documentId];

export const selectDocumentsByProjectId = createSelector(
  [state => state.documents, (_state, projectId) => projectId],
  (documentsById, projectId) =>
    Object.values(documentsById).filter(
      document => document.projectId === projectId,
    ),
);
