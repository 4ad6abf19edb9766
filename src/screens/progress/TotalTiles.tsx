import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { Streaks } from '../../domain/streaks';
import { useLocale } from '../../hooks/useLocale';
import { radius, spacing } from '../../theme/metrics';

export function TotalTiles({ streaks, totalPoints }: { streaks: Streaks; totalPoints: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const tiles = [
    { icon: 'flame', color: 'streak', label: t('progress.currentStreak'), value: streaks.current },
    { icon: 'trophy', color: 'pointsText', label: t('progress.bestStreak'), value: streaks.best },
    { icon: 'ribbon', color: 'accent', label: t('progress.totalPoints'), value: totalPoints },
  ] as const;
  return (
    <View style={styles.row}>
      {tiles.map(({ icon, color, label, value }) => (
        <Card key={icon} accessible role="group" aria-label={`${label}: ${formatNumber(value)}`} style={styles.tile}>
          <View style={styles.icon}>
            <Icon name={icon} color={color} />
          </View>
          <AppText variant="number">{formatNumber(value)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: '31%', gap: 0, padding: spacing.md, borderRadius: radius.row },
  icon: { alignSelf: 'flex-start', marginBottom: spacing.xs },
});
