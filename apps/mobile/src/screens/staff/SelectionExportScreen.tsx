import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { CoupleSubheader } from '../../components/couples/CoupleHeader';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ExportFooter } from '../../components/selection/ExportFooter';
import { ExportLineCard } from '../../components/selection/ExportLineCard';
import { ExportWarnings } from '../../components/selection/ExportWarnings';
import { useCouple } from '../../hooks/use-couples';
import { useSelectionExport } from '../../hooks/use-selection-export';
import type { ScreenProps } from '../../navigation/stack';

export function SelectionExportScreen({ route }: ScreenProps<'SelectionExport'>) {
  const { t } = useTranslation();
  const { coupleId } = route.params;
  const coupleQuery = useCouple(coupleId);
  const exportQuery = useSelectionExport(coupleId);
  const couple = coupleQuery.data;
  const refreshQueries = [coupleQuery, exportQuery];

  return (
    <Screen header={<CoupleSubheader coupleId={coupleId} title={t('selectionExport.title')} />}>
      <QueryView query={exportQuery}>
        {({ line, photoCount, warnings }) =>
          photoCount === 0 ? (
            <ScrollContent refreshQueries={refreshQueries}>
              <EmptyState
                icon={Heart}
                message={t('selectionExport.empty.message')}
                tint="accent"
                title={t('selectionExport.empty.title')}
              />
            </ScrollContent>
          ) : (
            <>
              <ScrollContent hasFooter refreshQueries={refreshQueries}>
                {couple && couple.selectionStatus !== 'submitted' && (
                  <Banner
                    icon={Clock}
                    message={t('selectionExport.notSent.message')}
                    tint="warning"
                    title={t(`selectionExport.notSent.${couple.selectionStatus}`)}
                  />
                )}
                <ExportLineCard line={line} photoCount={photoCount} />
                <ExportWarnings warnings={warnings} />
              </ScrollContent>
              {couple && <ExportFooter couple={couple} line={line} />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
