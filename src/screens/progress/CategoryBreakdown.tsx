import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { usePagedItems } from '../../components/usePagedItems';
import type { CategoryPoints, GoalPoints } from '../../domain/progress/recentPoints';
import { useLocale } from '../../hooks/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

function GoalRows({ goals }: { goals: GoalPoints[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { visibleItems, showMoreButton } = usePagedItems(goals);
  return (
    <View style={styles.goals}>
      {visibleItems.map(({ goal: { id, title, deletedAt }, points }) => (
        <ListRow
          key={id}
          title={deletedAt ? t('today.removedGoal', { title }) : title}
          subtitle={t('common.pointCount', { count: points })}
          onPress={() => navigation.navigate('GoalDetail', { goalId: id })}
        />
      ))}
      {showMoreButton}
    </View>
  );
}

/** Its goals are rendered only while it is expanded, and a page at a time. */
function CategoryRow({ category, points, goals, maxPoints }: CategoryPoints & { maxPoints: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { categoryColors } = useTheme();
  const { formatNumber } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${category.name}, ${t('common.pointCount', { count: points })}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <IconTile icon={category.icon} color={category.color} />
        <View style={styles.details}>
          <View style={styles.heading}>
            <AppText variant="bodyStrong" style={styles.name}>
              {category.name}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {formatNumber(points)}
            </AppText>
          </View>
          <ProgressBar ratio={points / maxPoints} tint={categoryColors[category.color]} />
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && <GoalRows goals={goals} />}
    </>
  );
}

export function CategoryBreakdown({ rows }: { rows: CategoryPoints[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  const maxPoints = Math.max(1, ...rows.map(({ points }) => points));
  return (
    <Section variant="section" title={t('progress.byCategory')} hint={t('progress.byCategoryHint')}>
      <ListCard>
        {rows.map((row) => (
          <CategoryRow key={row.category.id} {...row} maxPoints={maxPoints} />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  goals: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.cardMuted,
  },
}));
