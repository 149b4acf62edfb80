import { useStore } from 'zustand';

import { useAppScope } from '../stores/app-scope';
import { selectIsOffline } from '../stores/connection-store';

/** True without a network, and while the server is unreachable or failing. */
export function useIsOffline() {
  return useStore(useAppScope().connectionStore, selectIsOffline);
}
