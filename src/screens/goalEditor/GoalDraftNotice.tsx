import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUnsavedGoal } from './useGoalDraft';

/** Leads back to the edits that the lock interrupted. */
export function GoalDraftNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const editorParams = useUnsavedGoal();
  if (!editorParams || !isFocused) return null;
  return (
    <Notice icon="create" title={t('today.draft.title')}>
      <Button
        isCompact
        label={t('today.draft.resume')}
        onPress={() => navigation.navigate('GoalEditor', editorParams)}
      />
    </Notice>
  );
}
