import dayjs from 'dayjs';

export function formatSyncTime(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm');
}
