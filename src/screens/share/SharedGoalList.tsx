import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { SharedDay } from '../../domain/days/sharedDay';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function SharedGoalList({
  sections,
  omittedGoalCount,
}: Pick<SharedDay, 'sections' | 'omittedGoalCount'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {sections.map(({ category, goals }) => (
        <View key={category.id} style={styles.section}>
          <AppText variant="overline" color="textSecondary">
            {category.name}
          </AppText>
          {goals.map((goal) => (
            <View key={goal.id} style={styles.goal}>
              <Icon name="checkmark-circle" size={18} color="success" />
              <AppText variant="label" style={styles.title}>
                {goal.title}
              </AppText>
            </View>
          ))}
        </View>
      ))}
      {omittedGoalCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('share.day.moreGoals', { count: omittedGoalCount })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md, padding: 14, borderRadius: radius.tile, backgroundColor: colors.divider },
  section: { gap: 6 },
  goal: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
}));
