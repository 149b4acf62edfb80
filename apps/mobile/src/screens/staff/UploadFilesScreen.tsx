import { spacing } from '@duvak/theme';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '../../components/Chip';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { UploadFileRow } from '../../components/upload/UploadFileRow';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useUpload } from '../../hooks/use-upload';
import type { ScreenProps } from '../../navigation/stack';
import { countByStatus, type UploadFile } from '../../utils/upload-files';

export function UploadFilesScreen({ route }: ScreenProps<'UploadFiles'>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { files } = useUpload(route.params.coupleId);
  const [isFailedOnly, setIsFailedOnly] = useState(false);
  const counts = countByStatus(files);
  const subtitle = t('upload.files.summary', {
    number: counts.created + counts.duplicate,
    total: files.length,
  });

  return (
    <Screen header={<StackHeader subtitle={subtitle} title={t('upload.files.title')} />}>
      {counts.failed > 0 && (
        <ChipBar>
          <Chip
            isSelected={!isFailedOnly}
            label={t('upload.files.all')}
            onPress={() => setIsFailedOnly(false)}
          />
          <Chip
            isSelected={isFailedOnly}
            label={t('upload.files.failed', { total: counts.failed })}
            onPress={() => setIsFailedOnly(true)}
          />
        </ChipBar>
      )}
      <FlashList
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.gutter }}
        data={isFailedOnly ? files.filter(({ status }) => status === 'failed') : files}
        // Each filter starts at the top.
        key={String(isFailedOnly)}
        keyExtractor={(file) => String(file.id)}
        renderItem={renderFile}
      />
    </Screen>
  );
}

function renderFile({ item }: { item: UploadFile }) {
  return <UploadFileRow file={item} />;
}
