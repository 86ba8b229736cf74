export { buildMailUrl } from './buildMailUrl';
export { useOpenLink } from './useOpenLink';
