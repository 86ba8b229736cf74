import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;

export const radii = { badge: 6, tile: 9, card: 12, pill: 999 } as const;

export const sizes = {
  chip: 34,
  iconTile: 36,
  touchTarget: 44,
  row: 50,
  button: 50,
  thumbnail: 76,
} as const;

export const opacities = {
  badgeTint: 0.12,
  tileTint: 0.14,
  disabled: 0.4,
  pressed: 0.6,
} as const;

export const typography = {
  pageTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  sectionHeader: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  smallHeader: { fontSize: 13, lineHeight: 18, textTransform: 'uppercase' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  callout: { fontSize: 15, lineHeight: 21 },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  footnote: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
