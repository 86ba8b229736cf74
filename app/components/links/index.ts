export { useOpenLink } from './useOpenLink';
