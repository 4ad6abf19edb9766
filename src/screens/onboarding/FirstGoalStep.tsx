import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { NightScreen } from '../../components/NightScreen';
import { createGoalForm, toGoalInput, validateGoalForm, type GoalForm } from '../../domain/goals/goalForm';
import { useDraft } from '../../hooks/useDraft';
import { useJournal } from '../../hooks/useJournal';
import { useStores } from '../../hooks/useStores';
import { useTryAction } from '../../hooks/useTryAction';
import { CategoryField } from '../goalEditor/CategoryField';
import { GoalTitleField } from '../goalEditor/GoalTitleField';
import { translateGoalFormErrors } from '../goalEditor/translateGoalFormErrors';
import { StarterPackages } from '../goalLibrary/StarterPackages';

export function FirstGoalStep({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { goals, settings } = useStores();
  const tryAction = useTryAction();
  const categories = useJournal((journal) => journal.categories);
  const hasGoals = useJournal((journal) => journal.goals.length > 0);
  // A draft outlives this step, so going back loses nothing that was typed.
  const [draft, setDraft] = useDraft<GoalForm>('firstGoal');
  const form = draft ?? createGoalForm(categories);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasOwnGoal = form.title.trim() !== '';
  const errors = hasOwnGoal ? validateGoalForm(form) : {};
  const messages = translateGoalFormErrors(t, isSubmitted ? errors : {});

  function finishOnboarding(): void {
    setIsSubmitted(true);
    if (Object.keys(errors).length > 0) return;
    if (hasOwnGoal && !tryAction(() => goals.saveGoal(toGoalInput(form)))) return;
    setDraft(undefined);
    settings.updateSettings({ onboardingDone: true });
  }

  return (
    <NightScreen
      onBack={onBack}
      dawnOpacity={0.6}
      footer={
        <Button
          variant={hasOwnGoal || hasGoals ? 'primary' : 'secondary'}
          label={hasOwnGoal || hasGoals ? t('common.continue') : t('onboarding.skip')}
          onPress={finishOnboarding}
        />
      }
    >
      <AppText role="heading" variant="title" align="center">
        {t('onboarding.firstGoalTitle')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t('onboarding.firstGoalMessage')}
      </AppText>
      <GoalTitleField
        label={t('onboarding.ownGoal')}
        value={form.title}
        error={messages.title}
        onChange={(title) => setDraft({ ...form, title })}
      />
      {hasOwnGoal && (
        <CategoryField
          value={form.category}
          error={messages.category}
          onChange={(category) => setDraft({ ...form, category })}
        />
      )}
      <StarterPackages />
    </NightScreen>
  );
}
