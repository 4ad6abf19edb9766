export const FOCUS_TARGET_DAY_COUNT = 20;

export type AchievementMetric = 'goals' | 'streak' | 'points' | 'focusDays';

/** Stored journals and backups refer to `key`, so none may be renamed. `icon` is an Ionicons name. */
export const ACHIEVEMENTS = [
  { key: 'first-goal', metric: 'goals', target: 1, icon: 'footsteps' },
  { key: 'streak-3', metric: 'streak', target: 3, icon: 'leaf' },
  { key: 'streak-7', metric: 'streak', target: 7, icon: 'flame' },
  { key: 'streak-30', metric: 'streak', target: 30, icon: 'calendar' },
  { key: 'points-1000', metric: 'points', target: 1000, icon: 'star' },
  { key: 'first-focus', metric: 'focusDays', target: FOCUS_TARGET_DAY_COUNT, icon: 'compass' },
  { key: 'streak-100', metric: 'streak', target: 100, icon: 'bonfire' },
  { key: 'points-10000', metric: 'points', target: 10_000, icon: 'diamond' },
] as const satisfies readonly { key: string; metric: AchievementMetric; target: number; icon: string }[];

export type AchievementDefinition = (typeof ACHIEVEMENTS)[number];
