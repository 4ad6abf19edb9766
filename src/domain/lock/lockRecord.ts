import * as v from 'valibot';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

export const pinSchema = v.pipe(v.string(), v.digits(), v.minLength(MIN_PIN_LENGTH), v.maxLength(MAX_PIN_LENGTH));

export const lockRecordSchema = v.object({
  pinHash: v.pipe(v.string(), v.nonEmpty()),
  pinSalt: v.pipe(v.string(), v.nonEmpty()),
  biometricEnabled: v.boolean(),
  /** Consecutive attempts that did not succeed. */
  failedAttempts: v.pipe(v.number(), v.integer(), v.minValue(0)),
  /** The end of the lockout, in milliseconds since the epoch. */
  lockedUntilMs: v.nullable(v.number()),
});

export type LockRecord = v.InferOutput<typeof lockRecordSchema>;
