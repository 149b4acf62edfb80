import type { Account } from '@duvak/api-types';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { startQueryPersistence } from '../services/query-persistence';
import { startThumbnailPrefetch } from '../services/thumbnail-prefetch';
import type { AccountScope } from '../stores/account-scope';
import { albumKeys } from './use-album';
import { badgeKeys } from './use-badges';
import { useIsOffline } from './use-connection';
import { coupleKeys } from './use-couples';
import { deliveryLinkKeys } from './use-delivery-links';
import { guideNoteKeys } from './use-guide-notes';
import { photoKeys } from './use-photos';
import { getSelectionStore } from './use-selection';
import { songKeys } from './use-songs';
import { studioKeys } from './use-studio';
import { threadKeys } from './use-threads';

/** Only queries under these keys are stored. The selection is stored with its queue instead. */
function listStoredKeyPrefixes({ coupleId }: Account): QueryKey[] {
  const sharedPrefixes = [studioKeys.all, guideNoteKeys.list, albumKeys.options];
  if (!coupleId) return [...sharedPrefixes, coupleKeys.list('')];
  return [
    ...sharedPrefixes,
    coupleKeys.detail(coupleId),
    photoKeys.list(coupleId),
    songKeys.list(coupleId),
    albumKeys.design(coupleId),
    deliveryLinkKeys.list(coupleId),
    deliveryLinkKeys.art(coupleId),
    threadKeys.all,
    badgeKeys.all,
  ];
}

/** Stores the session's queries and, while a couple is online, sends taps and fetches thumbnails. */
export function useOfflineSync(scope: AccountScope | null) {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!scope) return;
    const { queryClient, records, account } = scope;
    return startQueryPersistence(queryClient, records, listStoredKeyPrefixes(account));
  }, [scope]);

  useEffect(() => {
    const coupleId = scope?.account.coupleId;
    if (!coupleId || isOffline) return;
    const { setIsPaused } = getSelectionStore(scope, coupleId).getState();
    setIsPaused(false);
    const stopPrefetch = startThumbnailPrefetch(scope, photoKeys.list(coupleId));
    return () => {
      setIsPaused(true);
      stopPrefetch();
    };
  }, [scope, isOffline]);
}
