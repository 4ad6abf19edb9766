import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile, StatTileRow } from '../../components/StatTile';
import type { Streaks } from '../../domain/progress/streaks';

export function TotalTiles({ streaks, totalPoints }: { streaks: Streaks; totalPoints: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatTileRow>
      <StatTile icon="flame" iconColor="streak" label={t('progress.currentStreak')} value={streaks.current} />
      <StatTile icon="trophy" iconColor="pointsText" label={t('progress.bestStreak')} value={streaks.best} />
      <StatTile icon="ribbon" iconColor="accent" label={t('progress.totalPoints')} value={totalPoints} />
    </StatTileRow>
  );
}
