import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NightScreen } from '../../components/NightScreen';
import { useStores } from '../../hooks/useStores';
import { DisclaimerCards } from '../settings/DisclaimerCards';

export function DisclaimerStep({ onBack, onNext }: { onBack(): void; onNext(): void }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();

  function acknowledgeDisclaimer(): void {
    settings.updateSettings({ disclaimerAccepted: true });
    onNext();
  }

  return (
    <NightScreen
      onBack={onBack}
      dawnOpacity={0.5}
      footer={<Button label={t('onboarding.acknowledge')} onPress={acknowledgeDisclaimer} />}
    >
      <AppText role="heading" variant="screenTitle" align="center">
        {t('onboarding.disclaimerTitle')}
      </AppText>
      <DisclaimerCards />
    </NightScreen>
  );
}
