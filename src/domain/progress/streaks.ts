import { fromDayNumber, toDayNumber, type DateKey, type DayNumber } from '../calendar/dates';
import { isRestDay } from '../calendar/hebrewCalendar';
import { listDoneDays } from './points';
import type { Region } from '../calendar/region';
import type { Journal, Settings } from '../journal/schema';

export interface Streaks {
  current: number;
  best: number;
}

/** Tells whether a day without a done entry is skipped: neither counted nor breaking the streak. */
export type SkipRule = (day: DayNumber) => boolean;

// Every tick checks each gap of the whole history, and a calendar conversion costs far more than a lookup.
const restDayCache: Record<Region, Map<DayNumber, boolean>> = { israel: new Map(), diaspora: new Map() };

export function createRestDayRule({ skipRestDaysInStreak, region }: Settings): SkipRule {
  const cache = restDayCache[region];
  return (day) => {
    if (!skipRestDaysInStreak) return false;
    const isSkipped = cache.get(day) ?? isRestDay(fromDayNumber(day), region);
    cache.set(day, isSkipped);
    return isSkipped;
  };
}

function isGapSkipped(previousDay: DayNumber, nextDay: DayNumber, isSkipped: SkipRule): boolean {
  for (let day = previousDay + 1; day < nextDay; day++) {
    if (!isSkipped(day)) return false;
  }
  return true;
}

/** `doneDays` is ascending. It can contain a day after `today` when the user has travelled west. */
export function calculateStreaks(doneDays: readonly DayNumber[], today: DayNumber, isSkipped: SkipRule): Streaks {
  let best = 0;
  let runLength = 0;
  let previousDay: DayNumber | null = null;
  let latestRunLength = 0;
  let latestRunEnd = today;
  for (const day of doneDays) {
    runLength = previousDay !== null && isGapSkipped(previousDay, day, isSkipped) ? runLength + 1 : 1;
    previousDay = day;
    if (runLength > best) best = runLength;
    if (day <= today) {
      latestRunLength = runLength;
      latestRunEnd = day;
    }
  }
  // Today is still open, so only the days between the latest done day and today can break the current streak.
  return { current: isGapSkipped(latestRunEnd, today, isSkipped) ? latestRunLength : 0, best };
}

export function getStreaks(journal: Journal, today: DateKey): Streaks {
  return calculateStreaks(listDoneDays(journal), toDayNumber(today), createRestDayRule(journal.settings));
}
