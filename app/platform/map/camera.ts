import type { MapViewProps } from '../interfaces/components';
import type { Coordinates } from '../interfaces/location';

type Bounds = [west: number, south: number, east: number, north: number];

const FITTED_PIN_COUNT = 5;
const KM_PER_DEGREE_AT_EQUATOR = 111.32;
// The tiles have no streets, so a narrower view would show no landmark.
const MIN_RADIUS_KM = 5;

export const TILE_BOUNDS: Bounds = [-11, 49, 2.4, 61];
export const CAMERA_LIMITS = {
  minZoom: 3,
  maxZoom: 12,
  maxBounds: TILE_BOUNDS,
};
export const CAMERA_PADDING = { top: 28, right: 28, bottom: 40, left: 28 };

export function toLngLat({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

/** The bounds of origin and the first pins, at least 10 km wide. */
export function getCameraBounds({
  origin,
  pins,
}: Pick<MapViewProps, 'origin' | 'pins'>): Bounds {
  const points = pins
    .slice(0, FITTED_PIN_COUNT)
    .map(pin => pin.coordinates)
    .concat(origin ?? []);
  if (points.length === 0) {
    return TILE_BOUNDS;
  }
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];

  const kmPerDegree =
    KM_PER_DEGREE_AT_EQUATOR * Math.cos((north * Math.PI) / 180);
  const margin = Math.max(0, MIN_RADIUS_KM / kmPerDegree - (east - west) / 2);
  return [west - margin, south, east + margin, north];
}
