import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

// A business at the searched postcode would otherwise be "0.0 km" away.
const MIN_DISPLAYED_DISTANCE_KM = 0.1;

dayjs.extend(relativeTime);

export function formatDistance(distanceKm: number): string {
  return Math.max(distanceKm, MIN_DISPLAYED_DISTANCE_KM).toFixed(1);
}

/** For example, "3 hours ago". */
export function formatAge(timestamp: number): string {
  return dayjs(timestamp).fromNow();
}
