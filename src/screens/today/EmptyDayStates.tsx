import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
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
