import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLastExportText } from './useLastExportText';

export function BackupSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('backup.title')}
      subtitle={useLastExportText()}
      leading={<IconTile icon="archive" color="teal" />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
