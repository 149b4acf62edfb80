export const colors = {
  text: '#17191C',
  textSecondary: '#59616D',
  textMuted: '#667080',
  textInverse: '#FFFFFF',
  textInverseSecondary: 'rgba(255, 255, 255, 0.82)',
  error: '#C53030',
  primary: '#1F3A5F',
  /** Favourites, the current stage and unread counts. */
  accent: '#B23556',
  /** The accent on dark backgrounds. */
  accentInverse: '#F27C9B',

  background: '#F7FBFF',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.78)',
  sheet: '#FAFCFE',
  tabBar: 'rgba(247, 250, 254, 0.98)',
  backgroundInverse: '#000000',
  surfaceInverse: 'rgba(255, 255, 255, 0.14)',
  /** Behind a sheet, and behind controls that lie on a photo. */
  scrim: 'rgba(12, 20, 33, 0.45)',

  divider: '#E3EAF2',
  inputBorder: '#D5DFEB',
  track: '#DFE7F1',
  veilLine: '#F3DFB4',
} as const;

export type ColorName = keyof typeof colors;

/** Background and foreground pairs with a contrast of at least 4.5:1. */
export const tints = {
  info: { background: '#E8EFF8', foreground: '#1F3A5F' },
  accent: { background: '#FCEBEF', foreground: '#B23556' },
  warning: { background: '#FBF1DA', foreground: '#7D5A14' },
  success: { background: '#E2F4E8', foreground: '#166534' },
  neutral: { background: '#ECEFF3', foreground: '#59616D' },
  error: { background: '#FDECEC', foreground: '#B42323' },
} as const;

export type Tint = keyof typeof tints;

export interface GradientStop {
  /** From 0 to 1. */
  offset: number;
  color: string;
  opacity?: number;
}

export const gradients = {
  background: [
    { offset: 0, color: '#FFFCF7' },
    { offset: 0.38, color: '#F7FBFF' },
    { offset: 0.68, color: '#EFF6FD' },
    { offset: 1, color: '#FBF6E6' },
  ],
  veil: [
    { offset: 0, color: '#14243D' },
    { offset: 0.6, color: '#2A4770' },
    { offset: 1, color: '#8B7F9B' },
  ],
  /** Over a photo, from top to bottom, so that white text at both ends is legible. */
  photoScrim: [
    { offset: 0, color: '#000000', opacity: 0.35 },
    { offset: 0.3, color: '#000000', opacity: 0 },
    { offset: 0.5, color: '#000000', opacity: 0.12 },
    { offset: 0.75, color: '#000000', opacity: 0.55 },
    { offset: 1, color: '#000000', opacity: 0.8 },
  ],
  /** Behind the drawing of an album or a product. */
  showcase: [
    { offset: 0, color: '#F1EADF' },
    { offset: 1, color: '#E4D9CA' },
  ],
} as const satisfies Record<string, readonly GradientStop[]>;
