import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { SwitchRow } from '../../components/ListRow';
import { useConfirm } from '../../components/overlays/useConfirm';
import { Screen } from '../../components/Screen';
import { getWeekday } from '../../domain/calendar/dates';
import { createGoalForm, toGoalForm, toGoalInput, validateGoalForm, type GoalForm } from '../../domain/goals/goalForm';
import { findLiveRow } from '../../domain/journal/rows';
import { useJournal } from '../../hooks/useJournal';
import { useOverlays } from '../../hooks/useOverlays';
import { useScrollRef } from '../../hooks/useScrollRef';
import { useStores } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { useTryAction } from '../../hooks/useTryAction';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { CategoryField } from './CategoryField';
import { GoalTitleField } from './GoalTitleField';
import { PointsField } from './PointsField';
import { translateGoalFormErrors } from './translateGoalFormErrors';
import { useErrorScroll } from './useErrorScroll';
import { useGoalDraft } from './useGoalDraft';
import { WeekdaysField } from './WeekdaysField';

export function GoalEditorScreen({ navigation, route }: ScreenProps<'GoalEditor'>): ReactNode {
  const { goalId, categoryId } = route.params ?? {};
  const { t } = useTranslation();
  const { goals, services } = useStores();
  const { showSnackbar } = useOverlays();
  const tryAction = useTryAction();
  const confirm = useConfirm();
  const today = useToday();
  const scrollRef = useScrollRef();
  const goal = useJournal((journal) => findLiveRow(journal.goals, goalId));
  const categories = useJournal((journal) => journal.categories);
  const [initialForm] = useState(() => (goal ? toGoalForm(goal) : createGoalForm(categories, categoryId)));
  const [draft, setDraft] = useGoalDraft(goalId);
  const [form, setForm] = useState(draft ?? initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSaved = useRef(false);
  const { trackField, scrollToFirstError } = useErrorScroll(scrollRef);
  const leaveScreen = useLeaveGuard(draft !== undefined, () => setDraft(undefined));
  const errors = validateGoalForm(form);
  const messages = translateGoalFormErrors(t, isSubmitted ? errors : {});

  function updateForm(changes: Partial<GoalForm>): void {
    const nextForm = { ...form, ...changes };
    setForm(nextForm);
    setDraft(JSON.stringify(nextForm) === JSON.stringify(initialForm) ? undefined : nextForm);
  }

  function saveGoal(): void {
    // The button stays on screen during the closing transition, so a second tap must not add a second goal.
    if (isSaved.current) return;
    setIsSubmitted(true);
    if (Object.keys(errors).length > 0) {
      services.haptics.play('error');
      scrollToFirstError(errors);
      return;
    }
    if (!tryAction(() => goals.saveGoal(toGoalInput(form), goalId))) return;
    isSaved.current = true;
    if (!form.active) showSnackbar({ text: t('goalEditor.savedInactive') });
    else if (!form.weekdays.includes(getWeekday(today))) showSnackbar({ text: t('goalEditor.savedForOtherDays') });
    leaveScreen();
  }

  async function deleteGoal(deletedGoalId: string): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash',
      title: t('goalEditor.deleteTitle'),
      message: t('goalEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && tryAction(() => goals.deleteGoal(deletedGoalId))) leaveScreen();
  }

  return (
    <Screen
      title={goalId ? t('goalEditor.editTitle') : t('goalEditor.newTitle')}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      actions={
        goalId && (
          <IconButton
            icon="stats-chart-outline"
            label={t('goalEditor.statistics')}
            onPress={() => navigation.navigate('GoalDetail', { goalId })}
          />
        )
      }
      footer={<Button label={t('goalEditor.save')} onPress={saveGoal} />}
    >
      <GoalTitleField
        label={t('goalEditor.titleLabel')}
        autoFocus={goalId === undefined}
        value={form.title}
        error={messages.title}
        onChange={(title) => updateForm({ title })}
      />
      <View onLayout={trackField('category')}>
        <CategoryField
          value={form.category}
          error={messages.category}
          onChange={(category) => updateForm({ category })}
        />
      </View>
      <View onLayout={trackField('points')}>
        <PointsField
          value={form.pointsText}
          error={messages.points}
          onChange={(pointsText) => updateForm({ pointsText })}
        />
      </View>
      <View onLayout={trackField('weekdays')}>
        <WeekdaysField
          value={form.weekdays}
          error={messages.weekdays}
          onChange={(weekdays) => updateForm({ weekdays })}
        />
      </View>
      <ListCard>
        <SwitchRow
          title={t('goalEditor.active')}
          subtitle={t('goalEditor.activeHint')}
          isOn={form.active}
          onChange={(active) => updateForm({ active })}
        />
      </ListCard>
      {goalId && (
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label={t('goalEditor.delete')}
          onPress={() => deleteGoal(goalId)}
        />
      )}
    </Screen>
  );
}
