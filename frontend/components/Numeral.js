import AppText from './AppText';

export const NUMERAL_LINE_HEIGHT_RATIO = 1.15;

/** One line of large digits, whose size the layout sets and the system text scale does not. */
export default function Numeral({ fontSize, ...textProps }) {
  const lineHeight = Math.round(fontSize * NUMERAL_LINE_HEIGHT_RATIO);
  return (
    <AppText
      variant="display"
      allowFontScaling={false}
      style={{ fontSize, lineHeight, height: lineHeight }}
      {...textProps}
    />
  );
}
