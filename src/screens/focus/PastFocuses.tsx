import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Section } from '../../components/Section';
import { usePagedItems } from '../../components/usePagedItems';
import { getFocusProgress, type FocusArea } from '../../domain/focus/monthlyFocus';
import { useJournal } from '../../hooks/useJournal';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/metrics';
import { FocusCalendar } from './FocusCalendar';
import { FocusNote } from './FocusNote';
import { MonthReviewSection } from './MonthReviewSection';

function PastFocusRow({ focus, category }: FocusArea): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openOverlay } = useOverlays();
  const { formatMonthAndYear } = useLocale();
  const today = useToday();
  const { doneCount, elapsedCount, missingCount } = useJournal((journal) => getFocusProgress(journal, focus, today));
  const result = t('focus.daysDone', { doneCount, count: elapsedCount });
  const isComplete = missingCount === 0;

  async function openDetails(): Promise<void> {
    const goalId = await openOverlay<string>((close) => (
      <Sheet title={`${formatMonthAndYear(focus)} · ${category.name}`}>
        <AppText variant="label" color={isComplete ? 'success' : 'textSecondary'}>
          {isComplete ? `${result} · ${t('focus.completed')}` : result}
        </AppText>
        <FocusNote note={focus.note} />
        <FocusCalendar focus={focus} />
        <MonthReviewSection month={focus} onOpenGoal={close} />
      </Sheet>
    ));
    if (goalId) navigation.navigate('GoalDetail', { goalId });
  }

  return (
    <ListRow
      leading={<IconTile icon={category.icon} color={category.color} />}
      title={category.name}
      subtitle={`${formatMonthAndYear(focus)} · ${result}`}
      trailing={
        <View style={styles.trailing}>
          {isComplete && <Icon name="checkmark-circle" size={24} color="success" />}
          <Icon name="chevron-forward" color="textSecondary" />
        </View>
      }
      onPress={() => void openDetails()}
    />
  );
}

export function PastFocuses({ areas }: { areas: FocusArea[] }): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, showMoreButton } = usePagedItems(areas);
  if (areas.length === 0) return null;
  return (
    <Section title={t('focus.pastMonths')}>
      <ListCard>
        {visibleItems.map((area) => (
          <PastFocusRow key={`${area.focus.hebrewYear}-${area.focus.hebrewMonth}`} {...area} />
        ))}
        {showMoreButton}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
