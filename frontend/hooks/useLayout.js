import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '../theme';

const NARROW_MAX_WIDTH = 359;
const SHORT_MAX_HEIGHT = 699;
const LARGE_FONT_SCALE = 1.2;

export default function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: width >= TABLET_MIN_WIDTH,
    isLandscape: width > height,
    isNarrow: width / fontScale <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
