import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLock } from './useLock';

export function LockSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isEnabled = useLock((state) => state.isEnabled);
  return (
    <ListRow
      title={t('lock.title')}
      subtitle={t(isEnabled ? 'lock.on' : 'lock.off')}
      leading={<IconTile icon={isEnabled ? 'lock-closed' : 'lock-open'} color="purple" />}
      onPress={() => navigate('LockSettings')}
    />
  );
}
