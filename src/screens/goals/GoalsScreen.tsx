import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { groupGoalsByCategory } from '../../domain/goals/goalVisibility';
import { listLiveRows } from '../../domain/journal/rows';
import { useDeferredSections } from '../../hooks/useDeferredSections';
import { useJournal } from '../../hooks/useJournal';
import { useScrollRef } from '../../hooks/useScrollRef';
import type { ScreenProps } from '../../navigation/routes';
import { AddGoalButton, BrowseLibraryButton } from '../today/AddGoalButtons';
import { NoGoalsState } from '../today/EmptyDayStates';
import { GoalList } from './GoalList';
import { SortableCategories } from './SortableCategories';
import { useCategoryEditor } from './useCategoryEditor';

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useScrollRef();
  const editCategory = useCategoryEditor();
  const categories = useJournal((journal) => journal.categories);
  const goals = useJournal((journal) => listLiveRows(journal.goals));
  const activeGoals = goals.filter((goal) => goal.active);
  const inactiveGoals = goals.filter((goal) => !goal.active);
  const sections = useDeferredSections(groupGoalsByCategory(activeGoals, categories));

  return (
    <Screen title={t('categories.title')} onBack={navigation.goBack} scrollRef={scrollRef}>
      <Section title={t('categories.heading')} variant="section" hint={t('categories.reorderHint')}>
        <SortableCategories scrollRef={scrollRef} onEdit={editCategory} />
        <Button variant="secondary" icon="add" label={t('categories.new')} onPress={() => editCategory()} />
      </Section>
      <Section title={t('categories.goalsHeading')} variant="section">
        {sections.map((section) => (
          <GoalList key={section.category.id} title={section.category.name} goals={section.goals} />
        ))}
        {inactiveGoals.length > 0 && <GoalList title={t('categories.inactiveGoals')} goals={inactiveGoals} />}
        {goals.length === 0 && <NoGoalsState />}
      </Section>
      {goals.length > 0 && (
        <ButtonRow>
          <AddGoalButton />
          <BrowseLibraryButton />
        </ButtonRow>
      )}
    </Screen>
  );
}
