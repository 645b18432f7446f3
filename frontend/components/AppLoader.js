import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import useBackgroundSync from '../hooks/useBackgroundSync';
import { useLifecycleStore } from '../stores';
import { FONT_ASSETS } from '../theme';
import ErrorBoundary from './ErrorBoundary';
import FullScreenMessage from './FullScreenMessage';
import LoadingState from './LoadingState';

SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts and the stored data are loaded. */
export default function AppLoader({ children }) {
  const status = useLifecycleStore((state) => state.status);
  const loadStores = useLifecycleStore((state) => state.loadStores);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useBackgroundSync();

  useEffect(() => {
    loadStores();
  }, [loadStores]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return <LoadingState />;
  }
  if (status === 'unsupportedSchema') {
    return (
      <FullScreenMessage
        title="Please update SumTick"
        message="Your tests were saved by a newer version. They will open after the update."
      />
    );
  }
  if (status === 'error') {
    return (
      <FullScreenMessage
        title="Couldn't open your saved data"
        message="Nothing was changed. Try again, or restart this device."
        action={{ label: 'Try again', icon: 'refresh', onPress: loadStores }}
      />
    );
  }
  return <ErrorBoundary onReset={loadStores}>{children}</ErrorBoundary>;
}
