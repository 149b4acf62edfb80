export * from './colors';
export * from './cover-swatches';
export * from './layout';
export * from './typography';
