import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { DisclaimerCards } from './DisclaimerCards';

export function DisclaimerScreen({ navigation }: ScreenProps<'Disclaimer'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('disclaimer.title')} onBack={navigation.goBack}>
      <DisclaimerCards />
    </Screen>
  );
}
