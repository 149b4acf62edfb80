/** A 4-point scale. */
export const spacing = {
  photoGap: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  thumbnail: 10,
  chip: 12,
  control: 14,
  card: 18,
  tabBar: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  input: 52,
  chip: 36,
  row: 62,
  iconTile: 38,
  icon: 20,
  tabBar: 68,
} as const;

/** Values of `boxShadow`. */
export const shadows = {
  card: '0 12px 34px rgba(70, 96, 138, 0.09)',
  control: '0 4px 14px rgba(70, 96, 138, 0.1)',
  floating: '0 10px 30px rgba(31, 58, 95, 0.16)',
  /** Under a depicted physical object, such as an album or a print. */
  object: '0 14px 26px rgba(40, 30, 20, 0.28)',
} as const;

/** Milliseconds. */
export const durations = {
  short: 150,
  medium: 240,
} as const;
