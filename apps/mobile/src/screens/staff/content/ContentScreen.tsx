import { albumOptionKindValues } from '@duvak/api-types';
import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../../components/Header';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SummaryRow } from '../../../components/SummaryRow';
import { useAlbumOptions } from '../../../hooks/use-album';
import { useGuideNotes } from '../../../hooks/use-guide-notes';
import { useProducts } from '../../../hooks/use-products';

export function ContentScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notesQuery = useGuideNotes();
  const productsQuery = useProducts();
  const optionsQuery = useAlbumOptions();

  return (
    <Screen
      header={<TabHeader subtitle={t('content.subtitle')} title={t('common.tabs.content')} />}
    >
      <ScrollContent refreshQueries={[notesQuery, productsQuery, optionsQuery]}>
        <RowGroup>
          <SummaryRow
            icon={NotebookText}
            onPress={() => navigation.navigate('GuideNotes')}
            query={notesQuery}
            summarize={(notes) => t('content.guide.count', { count: notes.length })}
            title={t('content.guide.title')}
          />
          <SummaryRow
            icon={ShoppingBag}
            onPress={() => navigation.navigate('Products')}
            query={productsQuery}
            summarize={(products) =>
              t('products.activeCount', { count: products.filter(({ active }) => active).length })
            }
            tint="warning"
            title={t('products.title')}
          />
          <SummaryRow
            icon={SwatchBook}
            onPress={() => navigation.navigate('AlbumOptions')}
            query={optionsQuery}
            summarize={(options) =>
              albumOptionKindValues
                .map((kind) => {
                  const offered = options.filter((option) => option.active && option.kind === kind);
                  return t(`content.options.${kind}.count`, { count: offered.length });
                })
                .join(', ')
            }
            tint="accent"
            title={t('content.options.title')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
