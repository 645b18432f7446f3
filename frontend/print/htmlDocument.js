import { Platform } from 'react-native';

import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH } from './shapes';

// iOS takes its margins from the printer's option instead.
const CSS_PAGE_MARGIN = Platform.OS === 'ios' ? 0 : PAGE_MARGIN;

function escapeHtml(value) {
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.codePointAt(0)};`);
}

function renderAttribute([name, value]) {
  const svgName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return `${svgName}="${escapeHtml(value)}"`;
}

function renderShape({ tag, attributes, text = '' }) {
  const attributeText = Object.entries(attributes).map(renderAttribute).join(' ');
  return `<${tag} ${attributeText}>${escapeHtml(text)}</${tag}>`;
}

function renderPage(shapes) {
  return `<svg viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}">${shapes.map(renderShape).join('')}</svg>`;
}

/** Returns the HTML that prints each of `pages` on its own sheet, scaled to the paper's width. */
export function renderHtmlDocument(pages) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>SumTick</title>
<style>
  @page { margin: ${CSS_PAGE_MARGIN}pt; }
  body { margin: 0; font-family: Helvetica, Arial, sans-serif; }
  svg { display: block; width: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  svg + svg { page-break-before: always; }
</style>
</head>
<body>${pages.map(renderPage).join('\n')}</body>
</html>`;
}
