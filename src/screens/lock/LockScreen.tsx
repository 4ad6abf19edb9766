import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NightScreen } from '../../components/NightScreen';
import { useStores } from '../../hooks/useStores';
import { BIOMETRIC_ICONS } from './biometricIcons';
import { CurrentPinForm } from './CurrentPinForm';
import { ForgotPinScreen } from './ForgotPinScreen';
import { LockUnreadableScreen } from './LockUnreadableScreen';
import { useAuthenticationPrompt, useEnrolledBiometricKind, useLock } from './useLock';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  const prompt = useAuthenticationPrompt();
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const isRecordReadable = useLock((state) => state.record !== null);
  const isBiometricEnabled = useLock((state) => state.record?.biometricEnabled === true);
  const enrolledKind = useEnrolledBiometricKind();
  const biometricKind = isBiometricEnabled ? enrolledKind : null;

  const unlockWithBiometrics = (): void => void lock.unlockWithBiometrics(prompt);
  const promptAutomatically = useEffectEvent(unlockWithBiometrics);
  // The prompt makes the app inactive and then active, so it must not depend on the app's status.
  useEffect(() => {
    if (biometricKind) promptAutomatically();
  }, [biometricKind]);

  if (isPinForgotten) return <ForgotPinScreen onBack={() => setIsPinForgotten(false)} />;
  if (!isRecordReadable) return <LockUnreadableScreen onErase={() => setIsPinForgotten(true)} />;
  return (
    <NightScreen>
      <CurrentPinForm
        title={t('lock.enterPin')}
        alternativeKey={
          biometricKind && {
            icon: BIOMETRIC_ICONS[biometricKind],
            label: t(`lock.unlockWith.${biometricKind}`),
            onPress: unlockWithBiometrics,
          }
        }
      />
      <Button isCompact variant="plain" label={t('lock.forgot.title')} onPress={() => setIsPinForgotten(true)} />
    </NightScreen>
  );
}
