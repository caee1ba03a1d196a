import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary, SplashOverlay} from '~components/common';
import {PlatformContext} from '~context/PlatformContext';
import {ThemeProvider} from '~context/ThemeContext';
import {restoreLanguage} from '~redux/preferencesSlice';
import {createAppStore} from '~redux/store';
import {RootNavigator} from '~routes/RootNavigator';

/** @param {{platform: import('~context/platformTypes').Platform}} props */
const App = ({platform}) => {
  const [{store, persistor}] = useState(() => createAppStore(platform));

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <PlatformContext value={platform}>
        <Provider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <PersistGate
                persistor={persistor}
                onBeforeLift={() => store.dispatch(restoreLanguage())}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <SplashOverlay />
              </PersistGate>
            </ThemeProvider>
          </SafeAreaProvider>
        </Provider>
      </PlatformContext>
    </GestureHandlerRootView>
  );
};

export default App;
