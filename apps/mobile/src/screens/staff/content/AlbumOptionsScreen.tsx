import { albumOptionKindValues } from '@duvak/api-types';
import { useTranslation } from 'react-i18next';

import { AlbumOptionSection } from '../../../components/content/AlbumOptionSection';
import { StackHeader } from '../../../components/Header';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAlbumOptions } from '../../../hooks/use-album';

export function AlbumOptionsScreen() {
  const { t } = useTranslation();
  const optionsQuery = useAlbumOptions();

  return (
    <Screen header={<StackHeader title={t('content.options.title')} />}>
      <QueryView query={optionsQuery}>
        {(options) => (
          <ScrollContent refreshQueries={[optionsQuery]}>
            {albumOptionKindValues.map((kind) => (
              <AlbumOptionSection
                key={kind}
                kind={kind}
                options={options.filter((option) => option.kind === kind)}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
