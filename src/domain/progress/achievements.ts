import { ACHIEVEMENTS, type AchievementDefinition, type AchievementMetric } from '../../content/achievements';
import { getTimestampDate, toDateKey, toLocalTimestamp, type DateKey } from '../calendar/dates';
import { listFocusDoneDates } from '../focus/focusDays';
import { findFocus } from '../focus/monthlyFocus';
import { getHebrewMonth } from '../calendar/hebrewCalendar';
import { parseValue } from '../journal/parseValue';
import { getTotalPoints } from './points';
import { achievementSchema, type Achievement, type Journal } from '../journal/schema';
import { getStreaks } from './streaks';

export interface AchievementStatus {
  definition: AchievementDefinition;
  /** Null while the achievement is locked. */
  unlockedDate: DateKey | null;
  /** The progress toward the target, in [0, `definition.target`]. */
  value: number;
}

type MeasureMetric = (journal: Journal, today: DateKey) => number;

/** The highest value in the whole journal, so that a back-edit or an import unlocks what it has earned. */
const RECORD_METRICS: Record<AchievementMetric, MeasureMetric> = {
  goals: (journal) => journal.goals.length,
  streak: (journal, today) => getStreaks(journal, today).best,
  points: getTotalPoints,
  focusDays: (journal) =>
    Math.max(0, ...journal.monthlyFocuses.map((focus) => listFocusDoneDates(journal, focus).length)),
};

/** The value that the user can still build on: a streak that has ended leads to no achievement. */
const CURRENT_METRICS: Record<AchievementMetric, MeasureMetric> = {
  ...RECORD_METRICS,
  streak: (journal, today) => getStreaks(journal, today).current,
  focusDays: (journal, today) => {
    const focus = findFocus(journal, getHebrewMonth(today));
    return focus ? listFocusDoneDates(journal, focus).length : 0;
  },
};

function findUnlockedRow(achievements: readonly Achievement[], key: string): Achievement | undefined {
  return achievements.find((row) => row.key === key && row.unlockedAt !== null);
}

/** Records each locked achievement whose target is reached. An unlocked one is never evaluated again. */
export function unlockAchievements(journal: Journal, now: Date): Journal {
  const today = toDateKey(now);
  const records: Partial<Record<AchievementMetric, number>> = {};
  const reachedKeys: string[] = ACHIEVEMENTS.filter(({ key, metric, target }) => {
    if (findUnlockedRow(journal.achievements, key)) return false;
    records[metric] ??= RECORD_METRICS[metric](journal, today);
    return records[metric] >= target;
  }).map(({ key }) => key);
  if (reachedKeys.length === 0) return journal;

  const unlockedAt = toLocalTimestamp(now);
  const unlockedRows = reachedKeys.map((key) => parseValue(achievementSchema, { key, unlockedAt, celebrated: false }));
  const otherRows = journal.achievements.filter(({ key }) => !reachedKeys.includes(key));
  return { ...journal, achievements: [...otherRows, ...unlockedRows] };
}

export function listAchievementStatuses(journal: Journal, today: DateKey): AchievementStatus[] {
  return ACHIEVEMENTS.map((definition) => {
    const { key, metric, target } = definition;
    const unlockedAt = findUnlockedRow(journal.achievements, key)?.unlockedAt;
    return unlockedAt
      ? { definition, unlockedDate: getTimestampDate(unlockedAt), value: target }
      : { definition, unlockedDate: null, value: Math.min(CURRENT_METRICS[metric](journal, today), target) };
  });
}

export function listUncelebrated(achievements: readonly Achievement[]): AchievementDefinition[] {
  return ACHIEVEMENTS.filter(({ key }) => findUnlockedRow(achievements, key)?.celebrated === false);
}

export function markCelebrated(journal: Journal, definitions: readonly AchievementDefinition[]): Journal {
  const achievements = journal.achievements.map((row) =>
    definitions.some(({ key }) => key === row.key) ? { ...row, celebrated: true } : row,
  );
  return { ...journal, achievements };
}
