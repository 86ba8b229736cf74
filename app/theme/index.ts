export { applyOpacity, type ColorName } from './colors';
export { useNavigationTheme, usePaperTheme } from './libraryThemes';
export {
  opacities,
  radii,
  sizes,
  spacing,
  type TextVariant,
  typography,
} from './metrics';
export { useTheme } from './useTheme';
