import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { useOverlays } from '../../hooks/useOverlays';
import type { ScreenProps } from '../../navigation/routes';
import { EraseConfirmationForm } from './EraseConfirmationForm';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  return (
    <Screen
      title={t('backup.erase.title')}
      onBack={navigation.goBack}
      footer={<EraseConfirmationForm onFailed={(text) => showSnackbar({ text })} />}
    >
      <InfoCard icon="trash" color="error" title={t('backup.erase.warningTitle')} message={t('backup.erase.warning')}>
        <Button
          variant="secondary"
          label={t('backup.erase.exportFirst')}
          onPress={() => navigation.navigate('Backup')}
        />
      </InfoCard>
    </Screen>
  );
}
