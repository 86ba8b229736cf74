import { existsSync } from 'node:fs';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { buildMapStyleJson } from './style';

const TILES_URL = 'file:///basemap.pmtiles';

describe('buildMapStyleJson', () => {
  it.each([false, true])('is a valid style when isDark is %s', isDark => {
    const style = JSON.parse(buildMapStyleJson(TILES_URL, isDark));

    expect(validateStyleMin(style)).toEqual([]);
  });

  it('refers to no network resource', () => {
    expect(buildMapStyleJson(TILES_URL, false)).not.toMatch(/https?:/);
  });

  it('labels places in a font that is bundled', () => {
    const { glyphs, layers } = JSON.parse(buildMapStyleJson(TILES_URL, false));

    const glyphPath = glyphs
      .replace('asset://', 'assets/')
      .replace('{fontstack}', layers.at(-1).layout['text-font'])
      .replace('{range}', '0-255');

    expect(existsSync(glyphPath)).toBe(true);
  });
});
