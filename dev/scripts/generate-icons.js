// Renders the app icon, the adaptive icon and the splash image from frontend/assets/logo.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '../../frontend/assets');
const IMAGE_SIZE = 1024;

const IMAGES = [
  { fileName: 'icon.png', logoSize: 760, background: '#DBEAFE' },
  { fileName: 'adaptive-icon.png', logoSize: 540, background: 'transparent' },
  { fileName: 'splash.png', logoSize: 960, background: 'transparent' },
];

async function generateIcons() {
  const logo = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, logoSize, background } of IMAGES) {
    await page.setContent(`
      <style>
        body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
        svg { width: ${logoSize}px; height: ${logoSize}px; }
      </style>
      ${logo}`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

generateIcons();
