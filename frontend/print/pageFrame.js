import { createText, PAGE_COLORS, PAGE_HEIGHT, PAGE_WIDTH } from './shapes';

export const FOOTER_BASELINE = PAGE_HEIGHT - 4;

/** Returns the shapes that every page has: its titles and the app's name. */
export function createPageFrame({ title, subtitle, cornerLabel = '' }) {
  const color = PAGE_COLORS.textSecondary;
  return [
    createText(title, { x: 0, y: 20, fontSize: 22, isBold: true }),
    createText(subtitle, { x: 0, y: 37, fontSize: 11, color }),
    createText(cornerLabel, { x: PAGE_WIDTH, y: 20, fontSize: 12, isBold: true, anchor: 'end' }),
    createText('SumTick', {
      x: PAGE_WIDTH,
      y: FOOTER_BASELINE,
      fontSize: 10,
      isBold: true,
      anchor: 'end',
      color,
    }),
  ];
}
