import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useLifecycleStore } from '../stores';
import { FONT_ASSETS } from '../theme';
import ErrorBoundary from './ErrorBoundary';
import FullScreenMessage from './FullScreenMessage';
import LoadingState from './LoadingState';

SplashScreen.preventAutoHideAsync();

/** Renders `children` once the fonts and the stored data are loaded. */
export default function AppLoader({ children }) {
  const { status, loadCount, loadStores, startBackgroundSync } = useLifecycleStore();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const hasLaunched = loadCount > 0;
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    loadStores();
  }, [loadStores]);

  useEffect(
    () => (hasLaunched ? startBackgroundSync() : undefined),
    [hasLaunched, startBackgroundSync],
  );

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
  return (
    <ErrorBoundary key={loadCount} onReset={loadStores}>
      {children}
    </ErrorBoundary>
  );
}
