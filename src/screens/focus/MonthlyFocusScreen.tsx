import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirmDiscard } from '../../components/overlays/useConfirmDiscard';
import { Screen } from '../../components/Screen';
import { findActiveFocusArea, listPastFocusAreas } from '../../domain/focus/monthlyFocus';
import { getHebrewMonth } from '../../domain/hebrewCalendar';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { FocusCalendar } from './FocusCalendar';
import { FocusFormFields } from './FocusFormFields';
import { FocusGoals } from './FocusGoals';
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

  return (
    <Screen
      // Each mode starts at the top of its content.
      key={isFormOpen ? 'form' : 'summary'}
      title={t('focus.title')}
      onBack={navigation.goBack}
      footer={isFormOpen && <FormButtons form={form} isCancelable={area !== undefined} />}
    >
      {!area && <FocusInvitation month={month} />}
      {isFormOpen ? (
        <FocusFormFields form={form} />
      ) : (
        <>
          <FocusSummary {...area} onChange={form.open} />
          <Card>
            <FocusCalendar focus={area.focus} />
          </Card>
          <FocusGoals {...area} />
        </>
      )}
      <MonthReviewSection month={month} onOpenGoal={(goalId) => navigation.navigate('GoalDetail', { goalId })} />
      <PastFocuses areas={pastAreas} />
    </Screen>
  );
}
