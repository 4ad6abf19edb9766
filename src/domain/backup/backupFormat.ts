import * as v from 'valibot';
import { areRowsValid } from '../journal/areRowsValid';
import { savedBookSchema, savedSectionSchema } from '../library/savedBookSchema';
import {
  achievementSchema,
  categorySchema,
  dateKeySchema,
  dayEntrySchema,
  dayNoteSchema,
  goalSchema,
  monthlyFocusSchema,
  reminderSettingSchema,
  settingsSchema,
  timestampSchema,
} from '../journal/schema';

export const BACKUP_FORMAT = 'journal-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 64;
/** Mail and messengers commonly refuse attachments above this size. */
export const LARGE_BACKUP_MEGABYTES = 25;

const datedEntrySchema = v.object({ date: dateKeySchema, ...dayEntrySchema.entries });
const validEntriesSchema = v.custom<v.InferOutput<typeof datedEntrySchema>[]>(Array.isArray);

/** The slow parse row by row runs only for an invalid table, to name the invalid field. */
const datedEntriesSchema = v.lazy((rows) =>
  areRowsValid(datedEntrySchema, rows) ? validEntriesSchema : v.array(datedEntrySchema),
);

/** Fields that it does not name, such as those of the lock, are dropped. `restoreJournal` drops those of an entry. */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  data: v.object({
    categories: v.array(categorySchema),
    goals: v.array(goalSchema),
    dayEntries: datedEntriesSchema,
    dayNotes: v.optional(v.array(v.object({ date: dateKeySchema, ...dayNoteSchema.entries })), () => []),
    achievements: v.array(achievementSchema),
    monthlyFocuses: v.array(monthlyFocusSchema),
    savedBooks: v.array(savedBookSchema),
    savedSections: v.array(savedSectionSchema),
    reminderSettings: v.array(v.omit(reminderSettingSchema, ['notificationId'])),
    settings: v.required(v.partial(settingsSchema), ['language', 'disclaimerAccepted', 'onboardingDone']),
  }),
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupData = Backup['data'];
export type BackupBooks = Pick<BackupData, 'savedBooks' | 'savedSections'>;

export type InvalidBackupCause =
  | 'unreadable'
  | 'tooLarge'
  | 'empty'
  | 'notUtf8'
  | 'notJson'
  | 'notBackup'
  | 'newerVersion'
  | 'invalidValue'
  | 'duplicate'
  | 'missingReference'
  | 'overLimit';

export interface BackupProblem {
  cause: InvalidBackupCause;
  /** Names the field and the value, for someone who repairs the file. */
  detail?: string;
}
