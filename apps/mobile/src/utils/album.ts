import type { AlbumDesign, AlbumOption } from '@duvak/api-types';

export interface AlbumChoices {
  models: AlbumOption[];
  coverColors: AlbumOption[];
}

/** Returns `options` by kind, followed by the deactivated options that `design` keeps. */
export function listAlbumChoices(options: AlbumOption[], design?: AlbumDesign): AlbumChoices {
  const designOptions = design ? [design.model, design.coverColor] : [];
  const choices = [
    ...options,
    ...designOptions.filter((option) => !options.some(({ id }) => id === option.id)),
  ];
  return {
    models: choices.filter(({ kind }) => kind === 'model'),
    coverColors: choices.filter(({ kind }) => kind === 'color'),
  };
}

/** A design requires a model and a colour. */
export function isAlbumOffered({ models, coverColors }: AlbumChoices) {
  return models.length > 0 && coverColors.length > 0;
}
