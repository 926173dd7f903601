import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import ErrorBoundary from './components/common/ErrorBoundary';
import ToastHost from './components/common/ToastHost';
import StorageGate from './components/feature/storage/StorageGate';
import {ServicesContext} from './context/ServicesContext';
import AppNavigator from './navigator/AppNavigator';
import getAppStore from './stores/getAppStore';
import {updateSettings} from './stores/slices/settings';

export default function App({services}) {
  const {store, persistor} = getAppStore(services);
  // Restart opens the Projects list, in case the error repeats inside the project.
  const closeProject = () =>
    store.dispatch(updateSettings({activeProjectId: null}));

  return (
    <ErrorBoundary onRestart={closeProject}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar barStyle="light-content" />
              <StorageGate persistor={persistor}>
                <AppNavigator />
                <ToastHost />
              </StorageGate>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ServicesContext>
    </ErrorBoundary>
  );
}
