import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** For example, "3 hours ago". */
export function formatAge(timestamp: number): string {
  return dayjs(timestamp).fromNow();
}
