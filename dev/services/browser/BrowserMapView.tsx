import { lazy, Suspense } from 'react';

import type { MapViewProps } from '@app/platform';
import { MapFrame } from '@app/platform/map/MapFrame';

// maplibre-gl is a megabyte of script that most screens do not need.
const WebGlMap = lazy(async () => ({
  default: (await import('./WebGlMap')).WebGlMap,
}));

export function BrowserMapView({ style, ...props }: MapViewProps) {
  return (
    <MapFrame style={style}>
      <Suspense>
        <WebGlMap {...props} />
      </Suspense>
    </MapFrame>
  );
}
