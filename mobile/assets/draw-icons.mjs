// CHROMIUM_PATH=… node mobile/assets/draw-icons.mjs redraws the app icons from the mark in components/Logo.tsx.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const font = readFileSync(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`), 'base64');
const glyph = require(`${ICONS}/glyphmaps/Ionicons.json`).restaurant;
const { backgroundColor } = require('../app.config.js').android.adaptiveIcon;

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
// Android crops its icon to the middle two thirds and lays it on the background itself.
for (const [file, size, ground] of [
  ['icon.png', 580, backgroundColor],
  ['adaptive-icon.png', 390, 'transparent'],
]) {
  await page.setContent(`
    <style>@font-face { font-family: Mark; src: url(data:font/ttf;base64,${font}); }</style>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground};
      color: white; font: ${size}px/1 Mark">&#${glyph};</body>`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({
    path: fileURLToPath(new URL(file, import.meta.url)),
    omitBackground: ground === 'transparent',
  });
}
await browser.close();
