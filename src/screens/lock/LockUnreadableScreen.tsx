import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { NightScreen } from '../../components/NightScreen';
import { useStores } from '../../hooks/useStores';
import { canUnlockAsDeviceOwner } from '../../stores/lock/lockState';
import { LockMessage } from './LockMessage';
import { useAuthenticationPrompt, useLock } from './useLock';

/** Takes the place of the PIN pad while secure storage cannot be read. */
export function LockUnreadableScreen({ onErase }: { onErase(): void }): ReactNode {
  const { t } = useTranslation();
  const { lock } = useStores();
  const prompt = useAuthenticationPrompt();
  const hasRetryFailed = useLock((state) => state.readFailureCount > 1);
  const hasFallback = useLock(canUnlockAsDeviceOwner);
  const retryError = t(hasFallback ? 'lock.unreadable.useFallback' : 'lock.unreadable.retryFailed');
  return (
    <NightScreen
      footer={
        hasFallback ? (
          <>
            <Button label={t('lock.unreadable.usePhoneLock')} onPress={() => void lock.unlockAsDeviceOwner(prompt)} />
            <Button isCompact variant="plain" label={t('common.tryAgain')} onPress={() => void lock.load()} />
            <Button isCompact variant="plain" label={t('backup.erase.title')} onPress={onErase} />
          </>
        ) : (
          <Button icon="refresh" label={t('common.tryAgain')} onPress={() => void lock.load()} />
        )
      }
    >
      <LockMessage icon="lock-closed" title={t('lock.unreadable.title')} message={t('lock.unreadable.message')} />
      <View style={styles.error}>
        <FieldError message={hasRetryFailed ? retryError : undefined} />
      </View>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center' },
});
