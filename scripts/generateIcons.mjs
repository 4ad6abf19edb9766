// Draws the PNG files in assets/ from the shapes of the Logo component.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { PROJECT_DIRECTORY } from './projectDirectory.mjs';

const { canvasSize, tile, sun, rays, book } = JSON.parse(
  readFileSync(join(PROJECT_DIRECTORY, 'src/components/logoShapes.json'), 'utf8'),
);

const WHITE = '#FFFFFF';
// Android guarantees only a centered circle of 66 dp on the 108 dp layer of an adaptive icon.
const ADAPTIVE_SCALE = 0.66;

function drawTile({ topColor = tile.topColor, bottomColor = tile.bottomColor, cornerRadius = 0 } = {}) {
  return `
    <linearGradient id="tile" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${topColor}" />
      <stop offset="1" stop-color="${bottomColor}" />
    </linearGradient>
    <rect width="${canvasSize}" height="${canvasSize}" rx="${cornerRadius}" fill="url(#tile)" />`;
}

function drawSymbol({ sunColor = sun.color, bookColor = book.color, scale = 1 } = {}) {
  return `
    <g transform="scale(${scale})" transform-origin="center">
      <path d="${rays.path}" fill="none" stroke="${sunColor}" stroke-width="${rays.width}" stroke-linecap="round" />
      <path d="${sun.path}" fill="${sunColor}" />
      <path d="${book.path}" fill="${bookColor}" />
    </g>`;
}

const IMAGES = [
  { fileName: 'icon.png', layers: [drawTile(), drawSymbol()] },
  // iOS draws its own background behind a dark icon, and tints a grayscale one by luminance.
  { fileName: 'icon-dark.png', layers: [drawSymbol({ bookColor: '#7FB0FF' })] },
  {
    fileName: 'icon-tinted.png',
    layers: [drawTile({ topColor: '#000000', bottomColor: '#000000' }), drawSymbol({ sunColor: '#B8B8B8' })],
  },
  { fileName: 'adaptive-background.png', layers: [drawTile()] },
  { fileName: 'adaptive-foreground.png', layers: [drawSymbol({ scale: ADAPTIVE_SCALE })] },
  { fileName: 'adaptive-monochrome.png', layers: [drawSymbol({ sunColor: WHITE, scale: ADAPTIVE_SCALE })] },
  { fileName: 'notification-icon.png', pixelSize: 96, layers: [drawSymbol({ sunColor: WHITE, scale: 1.35 })] },
  { fileName: 'splash.png', layers: [drawTile({ cornerRadius: tile.cornerRadius }), drawSymbol()] },
];

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();

for (const { fileName, pixelSize = 1024, layers } of IMAGES) {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<svg viewBox="0 0 ${canvasSize} ${canvasSize}" style="position: fixed; inset: 0">${layers.join('')}</svg>`,
  );
  await page.screenshot({ path: join(PROJECT_DIRECTORY, 'assets', fileName), omitBackground: true });
  console.log(`assets/${fileName}`);
}

await browser.close();
