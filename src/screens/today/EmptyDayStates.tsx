import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AddGoalButton, BrowseLibraryButton } from './AddGoalButtons';

export function NoGoalsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('today.empty.title')} message={t('today.empty.message')}>
      <AddGoalButton />
      <BrowseLibraryButton />
    </EmptyState>
  );
}

export function NothingPlannedState(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon="cafe" title={t('today.unscheduled.title')} message={t('today.unscheduled.message')} />;
}

export function AllGoalsInactiveState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="pause" title={t('today.inactive.title')} message={t('today.inactive.message')}>
      <Button variant="secondary" label={t('today.inactive.open')} onPress={() => navigation.navigate('Goals')} />
    </EmptyState>
  );
}
