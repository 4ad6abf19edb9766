import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../hooks/useStores';
import type { AuthenticationPrompt, BiometricKind } from '../../services/biometrics';
import type { LockState } from '../../stores/lock/lockState';

const COUNTDOWN_INTERVAL_MS = 250;

export function useLock<Selection>(select: (state: LockState) => Selection): Selection {
  return useStore(useStores().lock, select);
}

/** Returns the seconds until a PIN is accepted again, and counts them down. */
export function useLockoutCountdown(): number {
  const { lock } = useStores();
  const remainingSeconds = useLock((state) => state.remainingLockoutSeconds);
  const isLockedOut = remainingSeconds > 0;
  useEffect(() => {
    if (!isLockedOut) return;
    void lock.refreshLockout();
    const timer = setInterval(() => void lock.refreshLockout(), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut, lock]);
  return remainingSeconds;
}

/** Returns null until the device reports an enrollment. It asks again on resume, since the user may have enrolled. */
export function useEnrolledBiometricKind(): BiometricKind | null {
  const { biometrics } = useServices();
  const isAppActive = useLock((state) => state.isAppActive);
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => {
    if (isAppActive) biometrics.getEnrolledKind().then(setKind, () => setKind(null));
  }, [biometrics, isAppActive]);
  return kind;
}

export function useAuthenticationPrompt(): AuthenticationPrompt {
  const { t } = useTranslation();
  return { message: t('lock.prompt'), cancelLabel: t('common.cancel') };
}
