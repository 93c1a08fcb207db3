/** Draws the app's icons and splash image into assets/. */
import { chromium } from '@playwright/test';
import which from 'which';

import { colors } from '@/styles/colors';
import { gradients, type GradientName } from '@/styles/gradients';

// Every drawing is 100 units wide, centred on the origin.
const FLAME = `<path fill="#fff" d="M1.5 -20 C2.5 -12 15 -6.5 15 5 A15 15 0 0 1 -15 5
  C-15 0.5 -13.2 -3 -10.3 -6 C-9.8 -2.5 -8 -0.3 -5.6 0.4
  C-7.5 -7.5 -5 -15.5 1.5 -20 Z"/>`;

const DIAL = `<g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round">
    <path opacity="0.35" d="M-23.335 23.335 A33 33 0 1 1 23.335 23.335"/>
    <path d="M-23.335 23.335 A33 33 0 0 1 23.335 -23.335"/>
  </g>
  <circle cx="23.335" cy="-23.335" r="6" fill="#fff"/>`;

function drawLogo(scale: number): string {
  return `<g transform="scale(${scale}) translate(0 3)">${DIAL}${FLAME}</g>`;
}

function drawGradientDisc(gradient: GradientName, radius: number): string {
  const [topColor, bottomColor] = gradients[gradient];
  const extent = Math.min(radius, 50);
  return `<linearGradient id="fill" gradientUnits="userSpaceOnUse" x2="0" y1="${-extent}" y2="${extent}">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <circle r="${radius}" fill="url(#fill)"/>`;
}

const PRODUCTION_BACKGROUND = drawGradientDisc('heating', 100);
const DEVELOPMENT_BACKGROUND = drawGradientDisc('idle', 100);
const HALO = `<g fill="${colors.accent}"><circle r="50" opacity="0.07"/><circle r="40" opacity="0.14"/></g>`;

const images = [
  { name: 'icon-production', size: 1024, content: PRODUCTION_BACKGROUND + drawLogo(1) },
  { name: 'icon-development', size: 1024, content: DEVELOPMENT_BACKGROUND + drawLogo(1) },
  { name: 'adaptive-background-production', size: 432, content: PRODUCTION_BACKGROUND },
  { name: 'adaptive-background-development', size: 432, content: DEVELOPMENT_BACKGROUND },
  // A launcher may mask everything outside the central 61% of an adaptive icon.
  { name: 'adaptive-foreground', size: 432, content: drawLogo(0.66) },
  { name: 'notification-icon', size: 96, content: drawLogo(1.25) },
  { name: 'splash', size: 768, content: HALO + drawGradientDisc('heating', 31) + drawLogo(0.56) },
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  for (const { name, size, content } of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
