/** Common album cover colours, offered to staff as starting points. */
export const coverSwatches = {
  ivory: '#f1e9da',
  sand: '#d9c7a9',
  blush: '#e3bfbc',
  tan: '#b5835a',
  terracotta: '#a9573c',
  burgundy: '#6d2435',
  sage: '#a5b39a',
  forest: '#2f4a3c',
  sky: '#a9bfd3',
  navy: '#1f3557',
  stone: '#9a9792',
  charcoal: '#2b2b2e',
} as const;

export type CoverSwatchName = keyof typeof coverSwatches;
