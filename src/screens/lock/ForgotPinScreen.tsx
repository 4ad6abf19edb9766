import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NightScreen } from '../../components/NightScreen';
import { EraseConfirmationForm } from '../backup/EraseConfirmationForm';
import { LockMessage } from './LockMessage';

export function ForgotPinScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <NightScreen onBack={onBack} dawnOpacity={0.15}>
      <LockMessage icon="warning" title={t('lock.forgot.heading')} message={t('lock.forgot.message')} />
      <EraseConfirmationForm />
    </NightScreen>
  );
}
