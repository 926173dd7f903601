import {combineReducers, configureStore} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {createPersistence} from './persistence';
import {persistedReducers, transientReducers} from './reducers';
import {withOutdatedFlag} from './slices/reports/outdatedFlag';

/** Creates the store and starts loading it. Only one store at a time may use the same storage. */
export function createAppStore(services) {
  const persistence = createPersistence(services);
  const store = configureStore({
    reducer: persistReducer(
      persistence.config,
      withOutdatedFlag(
        combineReducers({...persistedReducers, ...transientReducers}),
      ),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, persistence}},
        // Both development checks traverse the whole state at each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return {store, persistor: persistence.start(store)};
}
