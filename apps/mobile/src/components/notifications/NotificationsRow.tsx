import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/use-connection';
import { useExternalLinks } from '../../hooks/use-external-links';
import { usePushSetting } from '../../hooks/use-push';
import { Row } from '../Row';
import { SwitchRow } from '../SwitchRow';

/** Turns this phone's pushes on or off, or leads to Settings if the permission is refused. */
export function NotificationsRow() {
  const { t } = useTranslation();
  const { permission, isOn, isPending, setOn } = usePushSetting();
  const openLink = useExternalLinks();
  const isOffline = useIsOffline();

  if (permission === 'denied') {
    return (
      <Row
        icon={BellOff}
        onPress={() => openLink((links) => links.openSettings())}
        subtitle={t('notifications.setting.denied')}
        tint="warning"
        title={t('notifications.title')}
      />
    );
  }
  return (
    <SwitchRow
      icon={Bell}
      isDisabled={isOffline || isPending || permission === null}
      isOn={isOn}
      onChange={setOn}
      subtitle={t(`notifications.setting.${isOffline ? 'offline' : isOn ? 'on' : 'off'}`)}
      title={t('notifications.title')}
    />
  );
}
