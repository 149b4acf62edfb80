import type { DeliveryLink } from '@duvak/api-types';
import type { TFunction } from 'i18next';
import moment from 'moment';

import { toCalendarDate } from './dates';

const SUMMARY_STATES = ['open', 'hidden', 'expired'] as const;
const DEFAULT_EXTENSION_DAYS = 30;

/** Returns a text such as "2 open, 1 expired". */
export function summarizeLinks(links: readonly DeliveryLink[], t: TFunction) {
  if (links.length === 0) return t('couples.links.none');
  return SUMMARY_STATES.flatMap((state) => {
    const linkCount = links.filter((link) => link.state === state).length;
    return linkCount > 0 ? t(`couples.links.counts.${state}`, { linkCount }) : [];
  }).join(', ');
}

/** Returns the calendar date 30 days after an open link's expiry, or else after `today`. */
export function suggestExtendedExpiry({ state, expiresAt }: DeliveryLink, today: string) {
  const startDate = state === 'open' && expiresAt ? expiresAt : today;
  return toCalendarDate(moment(startDate).add(DEFAULT_EXTENSION_DAYS, 'days').toDate());
}
