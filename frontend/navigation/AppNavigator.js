import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAdultGateStore } from '../stores';
import { useColors } from '../theme';
import { ADULT_SCREENS, STUDENT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

// A full-screen back swipe would take the touches of sliders and swipeable rows.
const DEFAULT_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const OPTIONS_BY_ROUTE = { TestRun: { gestureEnabled: false } };

export default function AppNavigator() {
  const { background } = useColors();
  const revokeAccess = useAdultGateStore((state) => state.revokeAccess);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  function handleStateChange({ routes }) {
    if (routes.at(-1).name in STUDENT_SCREENS) {
      revokeAccess();
    }
  }

  return (
    <NavigationContainer theme={theme} onStateChange={handleStateChange}>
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
