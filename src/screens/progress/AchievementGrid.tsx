import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import type { AchievementStatus } from '../../domain/progress/achievements';
import { useLocale } from '../../hooks/useLocale';
import { useOverlays } from '../../hooks/useOverlays';
import { spacing } from '../../theme/metrics';
import { AchievementSheet, describeStatus } from './AchievementSheet';
import { Medal } from './Medal';

const MEDAL_SIZE = 56;
/** In a narrower window, measured in scaled text points, one word of a label is wider than a quarter of the card. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 290;

function AchievementTile({ status }: { status: AchievementStatus }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { openOverlay } = useOverlays();
  const { width, fontScale } = useWindowDimensions();
  const { key, icon, target } = status.definition;
  const isLocked = status.unlockedDate === null;
  const label = t(`progress.achievement.${key}.label`);
  return (
    <Touchable
      aria-label={`${label}, ${describeStatus(t, locale, status)}`}
      onPress={() => void openOverlay(() => <AchievementSheet status={status} />)}
      style={[styles.tile, { width: width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? '50%' : '25%' }]}
    >
      <Medal icon={icon} size={MEDAL_SIZE} isLocked={isLocked} />
      <AppText variant="caption" color={isLocked ? 'textSecondary' : 'textPrimary'} align="center">
        {label}
      </AppText>
      {isLocked && status.value > 0 && (
        <View style={styles.progress}>
          <ProgressBar ratio={status.value / target} thickness={4} />
        </View>
      )}
    </Touchable>
  );
}

export function AchievementGrid({ statuses }: { statuses: AchievementStatus[] }): ReactNode {
  const { t } = useTranslation();
  const unlockedCount = statuses.filter(({ unlockedDate }) => unlockedDate !== null).length;
  return (
    <Section
      variant="section"
      title={t('progress.achievements')}
      trailing={
        <AppText variant="caption" color="textSecondary">
          {t('progress.unlockedCount', { unlockedCount, totalCount: statuses.length })}
        </AppText>
      }
    >
      <Card style={styles.grid}>
        {statuses.map((status) => (
          <AchievementTile key={status.definition.key} status={status} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  tile: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm, paddingHorizontal: 1 },
  progress: { width: 44, marginTop: 'auto' },
});
