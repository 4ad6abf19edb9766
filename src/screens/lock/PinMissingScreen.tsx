import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NightScreen } from '../../components/NightScreen';
import { useStores } from '../../hooks/useStores';
import { LockMessage } from './LockMessage';

/** Tells the user that the journal is no longer locked, so that the lock never turns off silently. */
export function PinMissingScreen(): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  return (
    <NightScreen footer={<Button label={t('common.continue')} onPress={lock.acknowledgeMissingPin} />}>
      <LockMessage icon="lock-open" title={t('lock.missing.title')} message={t('lock.missing.message')} />
    </NightScreen>
  );
}
