import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function AddGoalButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <Button icon="add" label={t('today.addGoal')} onPress={() => navigation.navigate('GoalEditor')} />;
}

export function BrowseLibraryButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button variant="secondary" label={t('today.browseLibrary')} onPress={() => navigation.navigate('GoalLibrary')} />
  );
}
