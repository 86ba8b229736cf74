import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

const GAP = 16;
const SHEET_BACKGROUND = '#8A8F9C';

const VARIANTS = [
  { colorScheme: 'light', width: 430, height: 932, textScale: 1 },
  { colorScheme: 'dark', width: 430, height: 932, textScale: 1 },
  { colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  { colorScheme: 'light', width: 390, height: 844, textScale: 2 },
] as const;

// Icons, the tab bar and the header do not follow a phone's text size.
const UNSCALED_SELECTORS = [
  "[style*='MaterialDesignIcons']",
  "[role='tablist'] *",
  "div:has(> div > h1[style*='font-family']) *",
];

/** Browsers have no system text size, so CSS zoom approximates it. */
function getTextScaleStyle(textScale: number): string {
  return `:is([dir='auto'], input, textarea):not(${UNSCALED_SELECTORS}) { zoom: ${textScale} }`;
}

async function captureVariant(
  page: Page,
  { colorScheme, width, height, textScale }: (typeof VARIANTS)[number],
): Promise<Buffer> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  const styleTag = await page.addStyleTag({
    content: getTextScaleStyle(textScale),
  });

  // Lists, images and the map settle over several frames after a resize.
  let image = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    await expect(
      page.locator('.maplibregl-map[aria-busy=true]:visible'),
    ).toHaveCount(0);
    image = await page.screenshot({ animations: 'disabled' });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [100], timeout: 30_000 });

  await styleTag.evaluate(element => element.remove());
  return image;
}

/** Writes screenshots/NAME.png: both themes at 430 and 320 points wide, and 200% text. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const layers = [];
  let left = GAP;
  for (const variant of VARIANTS) {
    layers.push({ input: await captureVariant(page, variant), left, top: GAP });
    left += variant.width + GAP;
  }

  const outputPath = path.join('screenshots', `${name}.png`);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({
    create: {
      width: left,
      height: VARIANTS[0].height + 2 * GAP,
      channels: 3,
      background: SHEET_BACKGROUND,
    },
  })
    .composite(layers)
    .toFile(outputPath);
}
