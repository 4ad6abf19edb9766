// The shape of every journal table. Storage and backups validate against the same schemas. A field with a default
// is an addition to the version 1 backup format, so a file may omit it.
import * as v from 'valibot';
import { CATEGORY_COLORS, CATEGORY_ICONS } from '../goals/categoryStyle';
import { getTimestampDate, isDateKey, WEEKDAYS } from '../calendar/dates';
import type { DayTable } from './dayTable';
import { countMonthsInYear } from '../calendar/hebrewCalendar';
import { LANGUAGES } from '../language';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_DAY_NOTE_LENGTH,
  MAX_FOCUS_NOTE_LENGTH,
  MAX_GOAL_POINTS,
  MAX_GOAL_TITLE_LENGTH,
  MIN_GOAL_POINTS,
} from './limits';
import { REGIONS } from '../calendar/region';
import { isWithinLength } from '../text';

export const PRAYERS = ['shacharit', 'mincha', 'maariv'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const idSchema = v.pipe(v.string(), v.nonEmpty());
const weekdaysSchema = v.array(v.picklist(WEEKDAYS));
const pointsSchema = v.pipe(v.number(), v.integer(), v.minValue(MIN_GOAL_POINTS), v.maxValue(MAX_GOAL_POINTS));

export const dateKeySchema = v.pipe(v.string(), v.check(isDateKey, 'Expected a date from 1900 to 2199 as YYYY-MM-DD'));

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => isDateKey(getTimestampDate(timestamp)), 'Expected a timestamp on a calendar date'),
);

export const categorySchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(MAX_CATEGORY_NAME_LENGTH)),
  sortIndex: v.pipe(v.number(), v.integer()),
  createdAt: timestampSchema,
  deletedAt: v.nullish(timestampSchema, null),
  icon: v.optional(v.picklist(CATEGORY_ICONS), 'star'),
  color: v.optional(v.picklist(CATEGORY_COLORS), 'blue'),
  builtInKey: v.nullish(v.string(), null),
  /** True while `name` follows the interface language. */
  isLocalized: v.optional(v.boolean(), false),
});

export const goalSchema = v.object({
  id: idSchema,
  title: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(MAX_GOAL_TITLE_LENGTH)),
  categoryId: idSchema,
  points: pointsSchema,
  /** Empty means every day. */
  weekdays: weekdaysSchema,
  active: v.boolean(),
  libraryKey: v.nullable(v.string()),
  createdAt: timestampSchema,
  deletedAt: v.nullable(timestampSchema),
  /** True while `title` follows the interface language. */
  isLocalized: v.optional(v.boolean(), false),
  /** Earlier values of `weekdays` and `active`, oldest first. Each applies up to and including `endDate`. */
  pastSchedules: v.optional(
    v.array(v.object({ endDate: dateKeySchema, weekdays: weekdaysSchema, active: v.boolean() })),
    () => [],
  ),
});

export const dayEntrySchema = v.object({
  goalId: idSchema,
  done: v.boolean(),
  pointsAwarded: pointsSchema,
  // No rule reads this field, and `timestampSchema` on every entry would double the launch time at ten years.
  updatedAt: v.custom<string>(
    (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
    ({ received }) => `Expected a timestamp, received ${received}`,
  ),
});

export const dayNoteSchema = v.object({
  text: v.pipe(
    v.string(),
    v.check((text) => isWithinLength(text, MAX_DAY_NOTE_LENGTH), `Expected at most ${MAX_DAY_NOTE_LENGTH} code points`),
  ),
  updatedAt: timestampSchema,
});

export const achievementSchema = v.object({
  key: idSchema,
  unlockedAt: v.nullable(timestampSchema),
  celebrated: v.boolean(),
});

export const monthlyFocusSchema = v.pipe(
  v.object({
    hebrewYear: v.pipe(v.number(), v.integer(), v.minValue(5000), v.maxValue(9999)),
    hebrewMonth: v.pipe(v.number(), v.integer(), v.minValue(1)),
    categoryId: idSchema,
    note: v.pipe(v.string(), v.maxCodePoints(MAX_FOCUS_NOTE_LENGTH)),
    /** The goals that count for the month, so that moving a goal later does not change its result. */
    goalIds: v.optional(v.array(idSchema)),
  }),
  v.forward(
    v.partialCheck(
      [['hebrewYear'], ['hebrewMonth']],
      ({ hebrewYear, hebrewMonth }) => hebrewMonth <= countMonthsInYear(hebrewYear),
      'Expected a month that exists in hebrewYear',
    ),
    ['hebrewMonth'],
  ),
);

export const reminderSettingSchema = v.object({
  prayer: v.picklist(PRAYERS),
  enabled: v.boolean(),
  time: v.pipe(v.string(), v.isoTime()),
  notificationId: v.nullish(v.string(), null),
});

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  disclaimerAccepted: v.boolean(),
  onboardingDone: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  region: v.picklist(REGIONS),
  silenceRestDays: v.boolean(),
  skipRestDaysInStreak: v.boolean(),
  lastExportDate: v.nullable(dateKeySchema),
  backupReminderDismissedDate: v.nullable(dateKeySchema),
  /** The latest rest day for which the user dismissed the card that offers to fill it in. */
  dismissedRestDate: v.nullable(dateKeySchema),
});

export type Prayer = (typeof PRAYERS)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type Category = v.InferOutput<typeof categorySchema>;
export type Goal = v.InferOutput<typeof goalSchema>;
export type DayEntry = v.InferOutput<typeof dayEntrySchema>;
export type DayNote = v.InferOutput<typeof dayNoteSchema>;
export type Achievement = v.InferOutput<typeof achievementSchema>;
export type MonthlyFocus = v.InferOutput<typeof monthlyFocusSchema>;
export type ReminderSetting = v.InferOutput<typeof reminderSettingSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

/** The user's whole record. Immutable: a change copies the objects on its path and shares the rest. */
export interface Journal {
  categories: Category[];
  goals: Goal[];
  dayEntries: DayTable<DayEntry[]>;
  dayNotes: DayTable<DayNote>;
  monthlyFocuses: MonthlyFocus[];
  achievements: Achievement[];
  reminderSettings: ReminderSetting[];
  settings: Settings;
}
