import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { GoalPackage } from '../../content/goalLibrary';
import { listMissingLibraryGoals } from '../../domain/goals/libraryGoals';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { LibraryGoalRow } from './LibraryGoalRow';
import { PackageHeading } from './PackageHeading';
import { useAddLibraryGoals } from './useAddLibraryGoals';

export function PackageCard({ goalPackage }: { goalPackage: GoalPackage }): ReactNode {
  const { t } = useTranslation();
  const title = goalPackage.title[useLocale().language];
  const missingGoals = useJournal((journal) => listMissingLibraryGoals(journal.goals, goalPackage.goals));
  const addGoals = useAddLibraryGoals();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <PackageHeading goalPackage={goalPackage}>
        <Button
          isCompact
          variant={missingGoals.length > 0 ? 'primary' : 'neutral'}
          label={t('goalLibrary.addAll')}
          accessibilityHint={title}
          onPress={() => addGoals(goalPackage.goals)}
        />
      </PackageHeading>
      <View>
        {goalPackage.goals.map((goal) => (
          <LibraryGoalRow
            key={goal.libraryKey}
            goal={goal}
            isAdded={!missingGoals.includes(goal)}
            onAdd={() => addGoals([goal])}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
