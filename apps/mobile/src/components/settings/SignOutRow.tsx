import BellRing from 'lucide-react-native/icons/bell-ring';
import HeartOff from 'lucide-react-native/icons/heart-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/use-auth';
import { useIsOffline } from '../../hooks/use-connection';
import { useWaitingPhotoCount } from '../../hooks/use-selection';
import { useAccountScope } from '../../stores/account-scope';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';
import { Row } from '../Row';

export function SignOutRow() {
  const { t } = useTranslation();
  const { coupleId } = useAccountScope().account;
  const signOut = useSignOut();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={LogOut}
        onPress={() => setIsOpen(true)}
        tint="accent"
        title={t('settings.signOut.action')}
      />
      <ConfirmSheet
        confirmLabel={t('settings.signOut.action')}
        isDestructive
        isOpen={isOpen}
        message={t('settings.signOut.message')}
        onClose={() => setIsOpen(false)}
        onConfirm={signOut}
        title={t('settings.signOut.title')}
      >
        {coupleId && <QueuedTapsWarning coupleId={coupleId} />}
        {/* The server sends pushes until it has revoked the session. */}
        {isOffline && <Banner icon={BellRing} message={t('settings.signOut.offline')} />}
      </ConfirmSheet>
    </>
  );
}

function QueuedTapsWarning({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const count = useWaitingPhotoCount(coupleId);
  if (count === 0) return null;
  return (
    <Banner icon={HeartOff} message={t('settings.signOut.queuedTaps', { count })} tint="warning" />
  );
}
