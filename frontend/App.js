import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppLoader from './components/AppLoader';
import DialogHost from './components/DialogHost';
import AppNavigator from './navigation/AppNavigator';
import { StoresContext } from './stores';
import { createStores } from './stores/createStores';
import { ThemeProvider } from './theme';

/** @param services The app's I/O, in the shape that `createServices` returns. */
export default function App({ services }) {
  const [stores] = useState(() => createStores(services));

  return (
    <StoresContext value={stores}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <ThemeProvider>
            <AppLoader>
              <DialogHost>
                <AppNavigator />
              </DialogHost>
            </AppLoader>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
}
