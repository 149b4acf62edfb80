import type { DeliveryLink, PhotoSummary } from '@duvak/api-types';

const EXPIRY_WARNING_DAYS = 7;

/** Returns the days that remain of an open link that expires soon, and otherwise undefined. */
export function getExpiryWarningDays({ daysRemaining }: DeliveryLink) {
  return daysRemaining !== undefined && daysRemaining <= EXPIRY_WARNING_DAYS
    ? daysRemaining
    : undefined;
}

export function sortOpenLinksFirst(links: DeliveryLink[]) {
  return [
    ...links.filter(({ state }) => state === 'open'),
    ...links.filter(({ state }) => state !== 'open'),
  ];
}

/**
 * Returns one photo per link, or none if `photos` is empty. The photos are spaced evenly, because
 * neighbours look alike, and are in landscape orientation if there are enough of those.
 */
export function selectLinkPhotos(photos: PhotoSummary[], linkCount: number) {
  const landscapePhotos = photos.filter(({ width, height }) => width > height);
  const candidates = landscapePhotos.length >= linkCount ? landscapePhotos : photos;
  const step = Math.max(1, Math.floor(candidates.length / linkCount));
  return Array.from(
    { length: linkCount },
    (_, index) => candidates[(index * step + Math.floor(step / 2)) % candidates.length],
  );
}
