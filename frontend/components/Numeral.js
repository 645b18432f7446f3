import AppText from './AppText';

// iOS does not center text in a line shorter than the font's own, so margins trim the line instead.
const FONT_LINE_HEIGHT_RATIO = 1.37;
const VERTICAL_MARGIN_RATIO = -0.11;

/** One line of large digits, whose size the layout sets and the system text scale does not. */
export default function Numeral({ fontSize, ...textProps }) {
  const lineHeight = Math.ceil(fontSize * FONT_LINE_HEIGHT_RATIO);
  const marginVertical = fontSize * VERTICAL_MARGIN_RATIO;
  return (
    <AppText
      variant="display"
      allowFontScaling={false}
      style={{ fontSize, lineHeight, height: lineHeight, marginVertical }}
      {...textProps}
    />
  );
}
