import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { BUILT_IN_CATEGORIES } from '../../content/builtInCategories';
import type { GoalPackage } from '../../content/goalLibrary';
import { calculatePointRate } from '../../domain/goals/libraryGoals';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/metrics';
import { useScaledWidth } from './useScaledWidth';

const MIN_SUMMARY_WIDTH = 200;

/** `children` is the package's action. It takes a line of its own where the title needs the width. */
export function PackageHeading({ goalPackage, children }: PropsWithChildren<{ goalPackage: GoalPackage }>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLocale();
  const minSummaryWidth = useScaledWidth(MIN_SUMMARY_WIDTH);
  const { icon, color } = BUILT_IN_CATEGORIES[goalPackage.topic];
  const { points, period } = calculatePointRate(goalPackage.goals);
  const pointRate = t(period === 'day' ? 'goalLibrary.pointsPerDay' : 'goalLibrary.pointsPerWeek', {
    points: t('common.pointCount', { count: points }),
  });
  return (
    <View style={styles.heading}>
      <View style={[styles.summary, { flexBasis: minSummaryWidth }]}>
        <IconTile icon={icon} color={color} />
        <View style={styles.text}>
          <AppText role="heading" variant="cardTitle">
            {goalPackage.title[language]}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${t('common.goalCount', { count: goalPackage.goals.length })} · ${pointRate}`}
          </AppText>
        </View>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // On a shared line the summary takes the spare width. Alone on its line, the action fills it.
  summary: { flexGrow: 100, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  action: { flexGrow: 1 },
});
