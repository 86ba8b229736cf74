// Renders every iOS and Android icon from assets/icon/icon.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp from 'sharp';

const IOS_DIRECTORY = 'ios/Fixfolio/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IPHONE_SCALES = [2, 3];
const IPHONE_ICON_SIZES = [20, 29, 40, 60];
const LAUNCH_LOGO_SIZE = 96;
const SOURCE_SIZE = 1024;

const roundedIcon = readFileSync('assets/icon/icon.svg', 'utf8');
const squareIcon = roundedIcon.replace(/ rx="\d+"/, '');
const markOnly = roundedIcon.replace('id="background"', 'display="none"');
const backgroundOnly = squareIcon.replace('id="mark"', 'display="none"');

function scaleAroundCenter(svg: string, scale: number): string {
  const size = SOURCE_SIZE / scale;
  const origin = (SOURCE_SIZE - size) / 2;
  return svg.replace(
    /viewBox=".+?"/,
    `viewBox="${origin} ${origin} ${size} ${size}"`,
  );
}

function renderSvg(svg: string, size: number): sharp.Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writePng(image: sharp.Sharp, path: string): Promise<void> {
  mkdirSync(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

function writeCatalogContents(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosAppIcons(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
  const variants = [
    ...IPHONE_ICON_SIZES.flatMap(size =>
      IPHONE_SCALES.map(scale => ({ idiom: 'iphone', size, scale })),
    ),
    { idiom: 'ios-marketing', size: SOURCE_SIZE, scale: 1 },
  ];
  const images = variants.map(async ({ idiom, size, scale }) => {
    const filename = `icon-${size}@${scale}x.png`;
    // The App Store rejects an icon with an alpha channel.
    const image = renderSvg(squareIcon, size * scale).removeAlpha();
    await writePng(image, `${directory}/${filename}`);
    return { filename, idiom, scale: `${scale}x`, size: `${size}x${size}` };
  });
  writeCatalogContents(directory, await Promise.all(images));
}

async function writeIosLaunchLogo(): Promise<void> {
  const directory = `${IOS_DIRECTORY}/LaunchLogo.imageset`;
  const images = IPHONE_SCALES.map(async scale => {
    const filename = `logo@${scale}x.png`;
    const image = renderSvg(roundedIcon, LAUNCH_LOGO_SIZE * scale);
    await writePng(image, `${directory}/${filename}`);
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  writeCatalogContents(directory, await Promise.all(images));
}

async function writeAndroidImages(
  resourceType: 'drawable' | 'mipmap',
  name: string,
  svg: string,
  size: number,
): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const path = `${ANDROID_DIRECTORY}/${resourceType}-${density}/${name}.png`;
    await writePng(renderSvg(svg, size * scale), path);
  }
}

// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const adaptiveMark = scaleAroundCenter(markOnly, 68 / 108);
const notificationMark = scaleAroundCenter(markOnly, 1.45);

await writeIosAppIcons();
await writeIosLaunchLogo();
await writeAndroidImages('mipmap', 'ic_launcher', roundedIcon, 48);
await writeAndroidImages(
  'mipmap',
  'ic_launcher_background',
  backgroundOnly,
  108,
);
await writeAndroidImages('mipmap', 'ic_launcher_foreground', adaptiveMark, 108);
await writeAndroidImages('drawable', 'ic_notification', notificationMark, 24);
