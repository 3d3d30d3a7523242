// Draws the icon, the adaptive icon (also the splash image) and the favicon from assets/brand/mark.json.
import { chromium } from '@playwright/test';
import mark from '../assets/brand/mark.json';
import { launchOptions } from './chromium';

function drawing(scale: number, ground: string): string {
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${mark.tiers}" fill="none" stroke="${mark.tiersColor}" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${mark.drop}" fill="${mark.dropColor}"/>
    </g></svg>`;
}

const square = (corner: number): string =>
  `<rect width="100" height="100" rx="${corner}" fill="${mark.ground}"/>`;

// Android may crop an adaptive icon to the middle 61%. The App Store refuses an icon with transparency.
const ICONS = [
  { name: 'icon', pixels: 1024, transparent: false, svg: drawing(0.92, square(0)) },
  { name: 'adaptive-icon', pixels: 1024, transparent: true, svg: drawing(0.6, '') },
  { name: 'favicon', pixels: 96, transparent: true, svg: drawing(1.05, square(22)) },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const { name, pixels, transparent, svg } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(svg);
    await page.screenshot({ path: `assets/brand/${name}.png`, omitBackground: transparent });
  }
  await browser.close();
}

void main();
