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

export const {addDocument, removeDocument} = documentsSlice.actions;
export default documentsSlice.reducer;
