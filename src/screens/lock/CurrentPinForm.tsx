import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countAttemptsBeforeLockout } from '../../domain/lock/lockout';
import { useStores } from '../../hooks/useStores';
import { PinForm, type PinFormProps } from './PinForm';
import { useLockoutCountdown } from './useLock';

interface CurrentPinFormProps extends Pick<PinFormProps, 'title' | 'alternativeKey'> {
  onCorrect?(): Promise<void> | void;
}

/** Asks for the stored PIN, under the attempt limit. */
export function CurrentPinForm({ title, alternativeKey, onCorrect }: CurrentPinFormProps): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  const remainingSeconds = useLockoutCountdown();

  async function checkPin(pin: string): Promise<string | undefined> {
    if ((await lock.checkPin(pin)) === 'correct') {
      await onCorrect?.();
      return undefined;
    }
    const { record } = lock.getState();
    const attemptCount = record ? countAttemptsBeforeLockout(record) : 0;
    return attemptCount > 0 ? t('lock.wrongPinWithAttempts', { count: attemptCount }) : t('lock.wrongPin');
  }

  function formatCountdown(): string {
    const [minutes, seconds] = [Math.floor(remainingSeconds / 60), remainingSeconds % 60];
    return t(minutes > 0 ? 'lock.lockout.minutes' : 'lock.lockout.seconds', { minutes, seconds });
  }

  return (
    <PinForm
      title={remainingSeconds > 0 ? t('lock.lockout.title') : title}
      countdown={remainingSeconds > 0 ? formatCountdown() : undefined}
      alternativeKey={alternativeKey}
      onSubmit={checkPin}
    />
  );
}
