import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useConfirmDiscard } from '../../components/overlays/useConfirmDiscard';
import { Screen } from '../../components/Screen';
import { listCategoryGoals } from '../../domain/goals/categories';
import { findActiveFocusArea, listPastFocusAreas, type FocusArea } from '../../domain/focus/monthlyFocus';
import { getHebrewMonth } from '../../domain/calendar/hebrewCalendar';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { FocusCalendar } from './FocusCalendar';
import { FocusFormFields } from './FocusFormFields';
import { FocusGoals, NoFocusGoalsState } from './FocusGoals';
import { FocusInvitation } from './FocusInvitation';
import { FocusSummary } from './FocusSummary';
import { MonthReviewSection } from './MonthReviewSection';
import { PastFocuses } from './PastFocuses';
import { useFocusForm, type FocusForm } from './useFocusForm';

function FormButtons({ form, isCancelable }: { form: FocusForm; isCancelable: boolean }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function cancelEdits(): Promise<void> {
    if (!form.hasEdits || (await confirmDiscard())) form.discard();
  }

  return (
    <ButtonRow>
      {isCancelable && <Button variant="secondary" label={t('common.cancel')} onPress={() => void cancelEdits()} />}
      <Button label={t('focus.form.save')} onPress={form.submit} />
    </ButtonRow>
  );
}

function ActiveFocus({ area }: { area: FocusArea }): ReactNode {
  const { focus } = area;
  const goals = useJournal((journal) => listCategoryGoals(journal.goals, focus.categoryId));
  return (
    <>
      <FocusSummary {...area} />
      {goals.length === 0 && <NoFocusGoalsState categoryId={focus.categoryId} />}
      <Card>
        <FocusCalendar focus={focus} />
      </Card>
      {goals.length > 0 && <FocusGoals focus={focus} goals={goals} />}
    </>
  );
}

export function MonthlyFocusScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const month = useMemo(() => getHebrewMonth(today), [today]);
  const journal = useStore(useStores().journal, (state) => state.journal);
  const pastAreas = useMemo(() => listPastFocusAreas(journal, month), [journal, month]);
  const area = findActiveFocusArea(journal, month);
  const form = useFocusForm(month);
  useLeaveGuard(form.hasEdits, form.discard);
  const isFormOpen = !area || form.isOpen;
  const isChanging = area !== undefined && form.isOpen;

  return (
    <Screen
      // Each mode starts at the top of its content.
      key={isFormOpen ? 'form' : 'summary'}
      title={t('focus.title')}
      onBack={navigation.goBack}
      actions={!isFormOpen && <IconButton icon="create-outline" label={t('focus.change')} onPress={form.open} />}
      footer={isFormOpen && <FormButtons form={form} isCancelable={isChanging} />}
    >
      {!area && <FocusInvitation month={month} />}
      {isFormOpen ? <FocusFormFields form={form} /> : <ActiveFocus area={area} />}
      {!isChanging && (
        <>
          <MonthReviewSection month={month} onOpenGoal={(goalId) => navigation.navigate('GoalDetail', { goalId })} />
          <PastFocuses areas={pastAreas} />
        </>
      )}
    </Screen>
  );
}
