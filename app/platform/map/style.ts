import type {
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

const SOURCE_ID = 'basemap';

const LIGHT_PALETTE = {
  land: '#E0EBD1',
  urban: '#F5F1EA',
  water: '#A9D0E8',
  rail: '#C9C4C4',
  primary: '#F0D08E',
  motorway: '#EBB079',
  label: '#40464D',
  labelHalo: '#FFFFFF',
};

type MapPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: MapPalette = {
  land: '#1F3029',
  urban: '#2E3136',
  water: '#1B3A5C',
  rail: '#4C5058',
  primary: '#63593F',
  motorway: '#86643F',
  label: '#D0D4DA',
  labelHalo: '#1C1C1E',
};

export function getMapPalette(isDark: boolean): MapPalette {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

function buildFillLayer(id: string, color: string): FillLayerSpecification {
  return {
    id,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': id,
    paint: { 'fill-color': color },
  };
}

function buildLineLayer(
  id: string,
  color: string,
  maxWidth: number,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': id,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.2],
        ['zoom'],
        5,
        maxWidth / 8,
        12,
        maxWidth,
      ],
    },
  };
}

function buildRoadLayer(
  roadClass: string,
  color: string,
  maxWidth: number,
): LineLayerSpecification {
  return {
    ...buildLineLayer(roadClass, color, maxWidth),
    'source-layer': 'road',
    filter: ['==', ['get', 'class'], roadClass],
  };
}

function buildLabelLayer(palette: MapPalette): SymbolLayerSpecification {
  return {
    id: 'place',
    type: 'symbol',
    source: SOURCE_ID,
    'source-layer': 'place',
    layout: {
      'text-field': ['get', 'name'],
      // The default font stack is not bundled.
      'text-font': ['noto-sans-medium'],
      'text-size': [
        'step',
        ['get', 'population'],
        11,
        100_000,
        12,
        380_000,
        15,
      ],
      'text-max-width': 7,
      'text-padding': 9,
      'symbol-sort-key': ['-', 0, ['get', 'population']],
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.3,
    },
  };
}

/** tilesUrl locates the PMTiles archive; the glyphs are bundled assets. */
export function buildMapStyleJson(tilesUrl: string, isDark: boolean): string {
  const palette = getMapPalette(isDark);
  const style: StyleSpecification = {
    version: 8,
    glyphs: 'asset://basemap/glyphs/{fontstack}/{range}.pbf',
    sources: { [SOURCE_ID]: { type: 'vector', url: `pmtiles://${tilesUrl}` } },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: { 'background-color': palette.water },
      },
      buildFillLayer('land', palette.land),
      buildFillLayer('urban', palette.urban),
      buildFillLayer('water', palette.water),
      buildLineLayer('waterway', palette.water, 4),
      { ...buildRoadLayer('rail', palette.rail, 1.3), minzoom: 7.5 },
      buildRoadLayer('primary', palette.primary, 4),
      buildRoadLayer('motorway', palette.motorway, 5),
      buildLabelLayer(palette),
    ],
  };
  return JSON.stringify(style);
}
