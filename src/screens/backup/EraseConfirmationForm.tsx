import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { normalizeForSearch } from '../../domain/text';
import { useStores } from '../../hooks/useStores';

interface EraseConfirmationFormProps {
  onErased?(): void;
  /** A late failure can come after the form has unmounted with the journal, so the caller may show it too. */
  onFailed?(message: string): void;
}

export function EraseConfirmationForm({ onErased, onFailed }: EraseConfirmationFormProps): ReactNode {
  const { t } = useTranslation();
  const { eraseAllData } = useStores();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const word = t('backup.erase.word');

  async function eraseData(): Promise<void> {
    setStatus('erasing');
    try {
      await eraseAllData();
      onErased?.();
    } catch {
      setStatus('failed');
      onFailed?.(t('backup.erase.failed'));
    }
  }

  return (
    <>
      <TextField
        label={t('backup.erase.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        error={status === 'failed' ? t('backup.erase.failed') : undefined}
        onChangeText={setText}
      />
      <Button
        variant="danger"
        label={t('backup.erase.button')}
        isDisabled={normalizeForSearch(text.trim()) !== normalizeForSearch(word)}
        isBusy={status === 'erasing'}
        onPress={eraseData}
      />
    </>
  );
}
