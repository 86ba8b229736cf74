/** Decorative colours for icon tiles and map pins. They are not for text. */
const hues = {
  blue: '#3478F6',
  indigo: '#6A69E0',
  green: '#2FA44F',
  brown: '#A97C48',
  purple: '#A357D7',
  gray: '#8E8E92',
  red: '#E8432F',
  orange: '#DD8100',
};

export const lightColors = {
  ...hues,
  page: '#F2F2F6',
  card: '#FFFFFF',
  /** Background of a search field, date pill, track or placeholder. */
  fill: '#E6E6EB',
  /** The selected segment, on top of `fill`. */
  raisedFill: '#FFFFFF',
  pressedOverlay: '#00000014',
  separator: '#C7C7C9',
  text: '#000000',
  secondaryText: '#66666B',
  accent: '#1F63DB',
  accentFill: '#1F63DB',
  accentTint: '#E2EBFC',
  onAccent: '#FFFFFF',
  success: '#1A6E2E',
  warning: '#9A4B00',
  error: '#BB2418',
  notification: '#D92D20',
  /** Behind a glyph or word that is drawn over a photo. */
  scrim: '#000000B3',
  onScrim: '#FFFFFF',
  photoBackdrop: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2E',
  raisedFill: '#55555A',
  pressedOverlay: '#FFFFFF1F',
  separator: '#3E3E40',
  text: '#FFFFFF',
  secondaryText: '#98989F',
  accent: '#5A9BFF',
  accentTint: '#1B2B47',
  success: '#32D74B',
  warning: '#FF9F0A',
  error: '#FF6A61',
};

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
