export { formatDay, formatTime } from './formatTimestamp';
export { ThreadRow } from './ThreadRow';
export { ThreadsCard } from './ThreadsCard';
