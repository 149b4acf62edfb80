import type {
  AlbumDesign,
  AlbumOption,
  DeliveryLink,
  GuideNote,
  Song,
  SongList,
  Studio,
} from '@duvak/api-types';

export const LINEN: AlbumOption = { id: 'linen', kind: 'model', name: 'Linen', active: true };
export const LEATHER: AlbumOption = { ...LINEN, id: 'leather', name: 'Leather' };
export const FOREST: AlbumOption = {
  id: 'forest',
  kind: 'color',
  name: 'Forest',
  swatchHex: '#2f4a3c',
  active: true,
};
export const IVORY: AlbumOption = { ...FOREST, id: 'ivory', name: 'Ivory', swatchHex: '#f1e9d8' };
export const ALBUM_OPTIONS = [LINEN, LEATHER, FOREST, IVORY];

export function createAlbumDesign(overrides?: Partial<AlbumDesign>): AlbumDesign {
  const { model = LINEN, coverColor = FOREST } = overrides ?? {};
  return {
    id: 'design-1',
    modelId: model.id,
    coverColorId: coverColor.id,
    model,
    coverColor,
    coverText: 'Elif & Mert',
    status: 'draft',
    version: 1,
    updatedAt: '2027-07-04T09:00:00Z',
    ...overrides,
  };
}

export function createSong(order: number, overrides?: Partial<Song>): Song {
  return { id: `song-${order}`, title: `Song ${order}`, artist: 'Etta James', order, ...overrides };
}

export function createSongList(songCount: number, overrides?: Partial<SongList>): SongList {
  const items = Array.from({ length: songCount }, (_, index) => createSong(index + 1));
  return { items, nextCursor: null, isLocked: false, songLimit: 3, ...overrides };
}

export function createGuideNote(order: number, overrides?: Partial<GuideNote>): GuideNote {
  const bodyMarkdown = `Advice ${order}`;
  return { id: `note-${order}`, title: `Note ${order}`, bodyMarkdown, order, ...overrides };
}

export function createDeliveryLink(overrides?: Partial<DeliveryLink>): DeliveryLink {
  return {
    id: 'link-1',
    kind: 'film',
    label: 'Wedding film',
    url: 'https://files.example/film',
    state: 'open',
    publishedAt: '2027-07-04T09:00:00Z',
    ...overrides,
  };
}

export function createStudio(today = '2027-01-11'): Studio {
  return { name: 'Lale Studio', phoneE164: '+902121234567', timeZone: 'Europe/Istanbul', today };
}
