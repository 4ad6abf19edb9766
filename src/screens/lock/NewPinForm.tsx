import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lock/lockRecord';
import { useStores } from '../../hooks/useStores';
import { PinForm } from './PinForm';

/** Asks for a new PIN twice, and saves it when the entries match. */
export function NewPinForm({ onSaved }: { onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | undefined> {
    if (firstEntry === null) {
      setFirstEntry(pin);
    } else if (pin === firstEntry) {
      await lock.setPin(pin);
      onSaved();
    } else {
      setFirstEntry(null);
      return t('lock.mismatch');
    }
    return undefined;
  }

  return firstEntry === null ? (
    <PinForm
      title={t('lock.choosePin')}
      hint={t('lock.choosePinHint', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
      onSubmit={submitPin}
    />
  ) : (
    <PinForm title={t('lock.repeatPin')} hint={t('lock.repeatPinHint')} onSubmit={submitPin} />
  );
}
