export interface Coordinates {
  lat: number;
  lng: number;
}

/** `disabled` means that location is switched off for the whole device. */
export type LocationFailure = 'denied' | 'blocked' | 'disabled' | 'timeout';

export type LocationResult =
  { status: 'located'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationService {
  /** Opens a system dialog only while the location permission is not granted. */
  getCurrentPosition(): Promise<LocationResult>;
}
