import { Text } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, TEXT_VARIANTS, useColors } from '../theme';

const MAX_FONT_SCALE = 2;

/**
 * @param variant A key of TEXT_VARIANTS.
 * @param tone The tone whose text color applies, unless `color` is given.
 * @param isCompact Limits system text scaling, for text inside a fixed-size control.
 */
export default function AppText({
  variant = 'body',
  tone = 'surface',
  color,
  align,
  isCompact = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: color ?? colors.tones[tone].text, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
