/**
 * A page is an array of shapes, in points. The HTML document and the on-screen preview both draw
 * it as SVG, so the preview is exact, and colors print even where CSS backgrounds are dropped.
 */
import { LIGHT_COLORS } from '../theme/colors';

// Fits both Letter and A4 inside half-inch margins.
export const PAGE_WIDTH = 540;
export const PAGE_HEIGHT = 704;
export const PAGE_MARGIN = 36;

export const PAGE_COLORS = LIGHT_COLORS;

export function createText(
  text,
  { x, y, fontSize, isBold = false, anchor = 'start', color = PAGE_COLORS.text },
) {
  const fontWeight = isBold ? 'bold' : 'normal';
  return {
    tag: 'text',
    text: String(text),
    attributes: { x, y, fontSize, fontWeight, textAnchor: anchor, fill: color },
  };
}

export function createPath(d, { strokeWidth = 0.75, color = PAGE_COLORS.text } = {}) {
  return {
    tag: 'path',
    attributes: {
      d,
      fill: 'none',
      stroke: color,
      strokeWidth,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
  };
}

export function createHorizontalLine({ x, y, width, ...stroke }) {
  return createPath(`M${x} ${y}h${width}`, stroke);
}

export function createRectangle(attributes) {
  return { tag: 'rect', attributes };
}
