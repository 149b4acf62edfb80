import { spacing } from '@duvak/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../Button';

export function ShowFilesButton({ coupleId }: { coupleId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      label={t('upload.actions.showFiles')}
      onPress={() => navigation.navigate('UploadFiles', { coupleId })}
      style={styles.button}
      variant="text"
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.xs },
});
