import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useAccountStore, useAdultGateStore } from '../stores';
import { useColors } from '../theme';
import { ADULT_SCREENS, isBehindAdultGate, STUDENT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

// A full-screen back swipe would take the touches of sliders and swipeable rows.
const DEFAULT_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const OPTIONS_BY_ROUTE = { TestRun: { gestureEnabled: false } };

export default function AppNavigator() {
  const { background } = useColors();
  const revokeAccess = useAdultGateStore((state) => state.revokeAccess);
  const isSessionExpired = useAccountStore((state) => state.isSessionExpired);
  const navigationRef = useNavigationContainerRef();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  useEffect(() => {
    if (isSessionExpired && isBehindAdultGate(navigationRef.getCurrentRoute()?.name)) {
      navigationRef.navigate('SignIn');
    }
  }, [isSessionExpired, navigationRef]);

  function handleStateChange({ routes }) {
    if (routes.at(-1).name in STUDENT_SCREENS) {
      revokeAccess();
    }
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onStateChange={handleStateChange}>
      <Stack.Navigator initialRouteName="Profiles" screenOptions={DEFAULT_OPTIONS}>
        {Object.entries({ ...STUDENT_SCREENS, ...ADULT_SCREENS }).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={OPTIONS_BY_ROUTE[name]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
