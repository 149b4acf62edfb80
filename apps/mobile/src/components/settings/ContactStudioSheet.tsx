import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useExternalLinks } from '../../hooks/use-external-links';
import { useStudio } from '../../hooks/use-studio';
import { formatPhone } from '../../utils/phone';
import { QueryView } from '../QueryView';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Sheet, type SheetProps } from '../Sheet';
import { SkeletonCards } from '../Skeleton';

export function ContactStudioSheet(sheetProps: Omit<SheetProps, 'children'>) {
  return (
    <Sheet {...sheetProps}>
      <ContactOptions />
    </Sheet>
  );
}

function ContactOptions() {
  const { t } = useTranslation();
  const studioQuery = useStudio();
  const openExternal = useExternalLinks();

  return (
    <QueryView query={studioQuery} skeleton={<SkeletonCards cardCount={2} />}>
      {({ name, phoneE164 }) => (
        <RowGroup>
          <Row
            icon={Phone}
            onPress={() => openExternal((links) => links.callPhone(phoneE164))}
            subtitle={`${name} · ${formatPhone(phoneE164)}`}
            title={t('settings.contact.call')}
          />
          <Row
            icon={MessageCircle}
            onPress={() => openExternal((links) => links.composeWhatsApp(phoneE164, ''))}
            tint="success"
            title={t('settings.contact.whatsApp')}
          />
          <Row
            icon={MessageSquareText}
            onPress={() => openExternal((links) => links.composeSms(phoneE164, ''))}
            tint="warning"
            title={t('settings.contact.sms')}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}
