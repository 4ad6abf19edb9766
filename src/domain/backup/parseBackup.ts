import * as v from 'valibot';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup, type BackupProblem } from './backupFormat';
import { checkIntegrity } from './checkIntegrity';

export type ParsedBackup = { backup: Backup } | { problem: BackupProblem };

const MAX_DETAIL_LENGTH = 200;
const envelopeSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

/** JSON has no `undefined`, so that value marks a syntax error. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const expectation = issue.type === 'check' ? `${issue.message}, received ${issue.received}` : issue.message;
  return `${v.getDotPath(issue)}: ${expectation}`.slice(0, MAX_DETAIL_LENGTH);
}

/** Validates the text of a backup file: format, version, every field, and the references between tables. */
export function parseBackup(fileText: string): ParsedBackup {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { problem: { cause: 'empty' } };
  // A decoder turns bytes that are not UTF-8 into U+FFFD.
  if (text.includes('\uFFFD')) return { problem: { cause: 'notUtf8' } };
  const json = parseJson(text);
  // UTF-16 text decodes with NUL characters, which are a syntax error in JSON.
  if (json === undefined) return { problem: { cause: text.includes('\0') ? 'notUtf8' : 'notJson' } };
  if (!v.is(envelopeSchema, json)) return { problem: { cause: 'notBackup' } };
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) return { problem: { cause: 'newerVersion' } };

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) return { problem: { cause: 'invalidValue', detail: describeIssue(result.issues[0]) } };
  const problem = checkIntegrity(result.output.data);
  return problem ? { problem } : { backup: result.output };
}
