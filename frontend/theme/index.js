import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export { ACCENT_COLORS, AVATAR_COLORS } from './colors';
export * from './typography';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADIUS = { small: 12, control: 16, card: 20, sheet: 28, round: 999 };
export const MIN_TOUCH_SIZE = 48;
export const EDGE_HEIGHT = 4;
export const TABLET_MIN_WIDTH = 768;
export const FORM_MAX_WIDTH = 640;
export const GRID_MAX_WIDTH = 1040;

const ColorsContext = createContext(LIGHT_COLORS);

/** Follows the system's color scheme. */
export function ThemeProvider({ children }) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors() {
  return useContext(ColorsContext);
}

/** Returns a hook that gives the style sheet of `getStyles(colors)` for the system's scheme. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));

  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
