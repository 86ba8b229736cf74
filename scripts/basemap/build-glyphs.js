// Usage: node build-glyphs.js FONT_FILE OUTPUT_DIRECTORY
const { readFileSync, writeFileSync } = require('node:fs');
const { promisify } = require('node:util');

const fontnik = require('fontnik');

// Latin, Latin Extended, the Welsh accented letters, and punctuation.
const RANGE_STARTS = [0, 256, 7680, 8192];

const renderRange = promisify(fontnik.range);

async function writeGlyphs(fontFile, outputDirectory) {
  const font = readFileSync(fontFile);
  for (const start of RANGE_STARTS) {
    const end = start + 255;
    const glyphs = await renderRange({ font, start, end });
    writeFileSync(`${outputDirectory}/${start}-${end}.pbf`, glyphs);
  }
}

writeGlyphs(...process.argv.slice(2));
