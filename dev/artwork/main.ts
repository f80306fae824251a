import { resolve } from 'node:path';

import { chromium } from '@playwright/test';

import { colours } from '~common/theme/colours';
import { logo } from '~common/theme/logo';
import { chromiumOptions } from '~dev/chromium';

const gradient = `linear-gradient(${colours.navy}, ${colours.groundBottom})`;

/** `share` is how much of the picture's width the logo takes. */
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.68, ink: colours.ice, ground: gradient },
  { name: 'adaptive-icon', size: 1024, share: 0.48, ink: colours.ice, ground: 'none' },
  { name: 'splash', size: 1024, share: 0.7, ink: colours.ice, ground: 'none' },
  { name: 'favicon', size: 96, share: 0.88, ink: colours.ice, ground: colours.navy },
  { name: 'notification-icon', size: 96, share: 0.92, ink: colours.white, ground: 'none' },
];

const draw = ({ share, ink, ground }: (typeof PICTURES)[number]) => `
  <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
    <svg viewBox="${logo.viewBox}" width="${share * 100}%" fill="none" stroke="${ink}"
      stroke-width="${logo.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <circle r="${logo.coinRadius}" />
      <path d="${logo.snowflake}" />
    </svg>
  </body>`;

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  for (const picture of PICTURES) {
    const page = await browser.newPage({ viewport: { width: picture.size, height: picture.size } });
    await page.setContent(draw(picture));
    const path = resolve(__dirname, `../../app/assets/${picture.name}.png`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
