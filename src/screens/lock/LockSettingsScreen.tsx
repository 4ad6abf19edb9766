import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NightScreen } from '../../components/NightScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { CurrentPinForm } from './CurrentPinForm';
import { LockOptions } from './LockOptions';
import { NewPinForm } from './NewPinForm';
import { useLock } from './useLock';

type Step = 'options' | 'checkBeforeChange' | 'checkBeforeTurnOff' | 'newPin';

export function LockSettingsScreen({ navigation }: ScreenProps<'LockSettings'>): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  const { showSnackbar } = useOverlays();
  const [step, setStep] = useState<Step>('options');
  // Without a record there is no PIN to check: the lock is off, or the phone's own authentication opened it.
  const hasPin = useLock((state) => state.record !== null);

  function finish(message: string): void {
    setStep('options');
    showSnackbar({ text: message });
  }

  function turnOff(): Promise<void> {
    return lock.erase().then(
      () => finish(t('lock.settings.turnedOff')),
      () => finish(t('lock.storageError')),
    );
  }

  if (step !== 'options') {
    return (
      <NightScreen onBack={() => setStep('options')}>
        {step === 'newPin' ? (
          <NewPinForm onSaved={() => finish(t('lock.settings.pinSaved'))} />
        ) : (
          <CurrentPinForm
            title={t('lock.enterCurrentPin')}
            onCorrect={step === 'checkBeforeTurnOff' ? turnOff : () => setStep('newPin')}
          />
        )}
      </NightScreen>
    );
  }
  return (
    <Screen title={t('lock.title')} onBack={navigation.goBack}>
      <LockOptions
        onSetPin={() => setStep(hasPin ? 'checkBeforeChange' : 'newPin')}
        onTurnOff={() => (hasPin ? setStep('checkBeforeTurnOff') : void turnOff())}
      />
      <Notice
        tone="warning"
        icon="key"
        title={t('lock.settings.warningTitle')}
        message={t('lock.settings.warningMessage')}
      >
        <Button isCompact label={t('lock.settings.openBackup')} onPress={() => navigation.navigate('Backup')} />
      </Notice>
      <Notice icon="information-circle" message={t('lock.settings.notEncryption')} />
    </Screen>
  );
}
