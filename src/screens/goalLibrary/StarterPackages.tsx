import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { STARTER_PACKAGES, type GoalPackage } from '../../content/goalLibrary';
import { listMissingLibraryGoals } from '../../domain/goals/libraryGoals';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { AddButton } from './AddButton';
import { PackageHeading } from './PackageHeading';
import { useAddLibraryGoals } from './useAddLibraryGoals';

function StarterPackageCard({ goalPackage }: { goalPackage: GoalPackage }): ReactNode {
  const { language } = useLocale();
  const isAdded = useJournal((journal) => listMissingLibraryGoals(journal.goals, goalPackage.goals).length === 0);
  const addGoals = useAddLibraryGoals();
  return (
    <Card role="group" aria-label={goalPackage.title[language]}>
      <PackageHeading goalPackage={goalPackage}>
        <AddButton title={goalPackage.title[language]} isAdded={isAdded} onAdd={() => addGoals(goalPackage.goals)} />
      </PackageHeading>
      <AppText variant="caption" color="textSecondary">
        {goalPackage.goals.map((goal) => goal.title[language]).join(' · ')}
      </AppText>
    </Card>
  );
}

export function StarterPackages(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('goalLibrary.starterTitle')}>
      {STARTER_PACKAGES.map((goalPackage) => (
        <StarterPackageCard key={goalPackage.key} goalPackage={goalPackage} />
      ))}
    </Section>
  );
}
