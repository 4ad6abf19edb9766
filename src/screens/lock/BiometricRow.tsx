import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/ListRow';
import { useOverlays } from '../../hooks/useOverlays';
import { useStores } from '../../hooks/useStores';
import type { BiometricKind } from '../../services/biometrics';
import { BIOMETRIC_ICONS } from './biometricIcons';
import { useAuthenticationPrompt, useLock } from './useLock';

export function BiometricRow({ kind }: { kind: BiometricKind }): ReactNode {
  const { t } = useTranslation();
  const { lock, services } = useStores();
  const { showSnackbar } = useOverlays();
  const prompt = useAuthenticationPrompt();

  /** Turning it on runs one prompt, which is also when iOS asks for the Face ID permission. */
  async function changeSetting(isOn: boolean): Promise<void> {
    const isConfirmed = !isOn || (await services.biometrics.authenticate(prompt).catch(() => false));
    if (!isConfirmed) return showSnackbar({ text: t('lock.settings.biometricNotConfirmed') });
    await lock.setBiometricEnabled(isOn).catch(() => showSnackbar({ text: t('lock.storageError') }));
  }

  return (
    <SwitchRow
      title={t(`lock.unlockWith.${kind}`)}
      subtitle={t('lock.settings.biometricHint')}
      leading={<IconTile icon={BIOMETRIC_ICONS[kind]} color="teal" />}
      isOn={useLock((state) => state.record?.biometricEnabled === true)}
      onChange={(isOn) => void changeSetting(isOn)}
    />
  );
}
