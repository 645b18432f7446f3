import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import { createHint } from '../../../domain/hints';
import useLayout from '../../../hooks/useLayout';
import { SPACING } from '../../../theme';
import DotArray from './DotArray';
import TenFrames from './TenFrames';

const PICTURES = { tenFrames: TenFrames, array: DotArray };

// The height that the rest of the correction sheet takes. A clipped array would show a wrong count.
const SHEET_HEIGHT = 528;
const SHORT_SHEET_HEIGHT = 392;
const ARRAY_SIZE_LIMITS = { min: 140, max: 320 };

export default function PictureHint({ problem }) {
  const { type, caption, ...pictureProps } = createHint(problem);
  const Picture = PICTURES[type];
  const { height, width, isShort } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const isCaptionBeside = isShort && type === 'array';
  const freeHeight = height - top - bottom - (isShort ? SHORT_SHEET_HEIGHT : SHEET_HEIGHT);
  const freeWidth = width * (isCaptionBeside ? 0.5 : 0.75);
  const maxSize = Math.max(
    ARRAY_SIZE_LIMITS.min,
    Math.min(ARRAY_SIZE_LIMITS.max, freeHeight, freeWidth),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Picture hint. ${caption}`}
      style={[styles.hint, isCaptionBeside && styles.horizontalHint]}
    >
      <Picture {...pictureProps} maxSize={maxSize} />
      <AppText
        variant={isShort ? 'footnote' : 'caption'}
        tone="neutral"
        align="center"
        isCompact
        style={styles.caption}
      >
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.sm },
  horizontalHint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  caption: { flexShrink: 1 },
});
