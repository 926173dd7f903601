import {configureStore} from '@reduxjs/toolkit';
import {persistedReducers, transientReducers} from './reducers';

export function createAppStore(services) {
  const store = configureStore({
    reducer: {...persistedReducers, ...transientReducers},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks traverse the whole state at each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return {store};
}
