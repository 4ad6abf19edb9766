import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { InfoCard } from '../../components/InfoCard';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { BiometricRow } from './BiometricRow';
import { useEnrolledBiometricKind, useLock } from './useLock';

interface LockOptionsProps {
  onSetPin(): void;
  onTurnOff(): void;
}

export function LockOptions({ onSetPin, onTurnOff }: LockOptionsProps): ReactNode {
  const { t } = useTranslation();
  const isEnabled = useLock((state) => state.isEnabled);
  const isRecordReadable = useLock((state) => state.record !== null);
  const biometricKind = useEnrolledBiometricKind();

  if (!isEnabled) {
    return (
      <InfoCard
        icon="lock-open"
        color="purple"
        title={t('lock.settings.offTitle')}
        message={t('lock.settings.offMessage')}
      >
        <Button icon="keypad" label={t('lock.settings.setPin')} onPress={onSetPin} />
      </InfoCard>
    );
  }
  return (
    <>
      <InfoCard
        icon="lock-closed"
        color="green"
        title={t('lock.settings.onTitle')}
        message={t('lock.settings.onMessage')}
      />
      {!isRecordReadable && <Notice tone="error" icon="alert-circle" message={t('lock.settings.unreadable')} />}
      <ListCard>
        {isRecordReadable && biometricKind && <BiometricRow kind={biometricKind} />}
        <ListRow
          title={t('lock.settings.changePin')}
          leading={<IconTile icon="keypad" color="blue" />}
          onPress={onSetPin}
        />
        <ListRow
          title={t('lock.settings.turnOff')}
          leading={<IconTile icon="lock-open" color="slate" />}
          onPress={onTurnOff}
        />
      </ListCard>
    </>
  );
}
