import {createSlice} from '@reduxjs/toolkit';
import {removeDay, removeProject} from '../../actions';

/** State: `{[documentId]: Document}`. A null `dayId` means the whole project. */
const documentsSlice = createSlice({
  name: 'documents',
  initialState: {},
  reducers: {
    addDocument(state, {payload: document}) {
      state[document.id] = document;
    },
    // The viewer can report a page after its document is deleted.
    updateDocument(state, {payload: {documentId, changes}}) {
      if (state[documentId]) {
        Object.assign(state[documentId], changes);
      }
    },
    removeDocument(state, {payload: {documentId}}) {
      delete state[documentId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(removeDay, (state, {payload: {dayId}}) => {
        for (const document of Object.values(state)) {
          if (document.dayId === dayId) {
            document.dayId = null;
          }
        }
      })
      .addCase(removeProject, (state, {payload: {projectId}}) => {
        for (const document of Object.values(state)) {
          if (document.projectId === projectId) {
            delete state[document.id];
          }
        }
      });
  },
});

export const {addDocument, removeDocument, updateDocument} =
  documentsSlice.actions;
export default documentsSlice.reducer;
