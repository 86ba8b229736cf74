// A business at the searched postcode would otherwise be "0.0 km" away.
const MIN_DISPLAYED_DISTANCE_KM = 0.1;

export function formatDistance(distanceKm: number): string {
  return Math.max(distanceKm, MIN_DISPLAYED_DISTANCE_KM).toFixed(1);
}
