export { formatDay, formatTime } from './formatTimestamp';
export { ItemThreadsCard } from './ItemThreadsCard';
export { ThreadRow } from './ThreadRow';
