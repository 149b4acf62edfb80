import { useLiveUpdates } from '../hooks/use-live-updates';
import { useOpenedPushes } from '../hooks/use-open-notification';
import { useIconBadge, usePushRegistration } from '../hooks/use-push';
import { useOpenedShortcuts } from '../hooks/use-shortcuts';

/** Runs what lasts as long as a session and belongs to no screen. Navigation must be ready. */
export function SessionEffects() {
  useLiveUpdates();
  usePushRegistration();
  useIconBadge();
  useOpenedPushes();
  useOpenedShortcuts();
  return null;
}
