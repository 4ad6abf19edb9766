export type BreathingPhase = 'inhale' | 'hold' | 'exhale';

export const PHASE_SECONDS: Record<BreathingPhase, number> = { inhale: 4, hold: 4, exhale: 6 };

const HOLD_START_SECOND = PHASE_SECONDS.inhale;
const EXHALE_START_SECOND = HOLD_START_SECOND + PHASE_SECONDS.hold;
const CYCLE_SECONDS = EXHALE_START_SECOND + PHASE_SECONDS.exhale;

export interface BreathingStep {
  phase: BreathingPhase;
  /** Counts down from the length of the phase to 1. */
  remainingSeconds: number;
}

/** `elapsedSeconds` is an integer. It is negative after the device clock is set back. */
export function getBreathingStep(elapsedSeconds: number): BreathingStep {
  const second = ((elapsedSeconds % CYCLE_SECONDS) + CYCLE_SECONDS) % CYCLE_SECONDS;
  if (second < HOLD_START_SECOND) return { phase: 'inhale', remainingSeconds: HOLD_START_SECOND - second };
  if (second < EXHALE_START_SECOND) return { phase: 'hold', remainingSeconds: EXHALE_START_SECOND - second };
  return { phase: 'exhale', remainingSeconds: CYCLE_SECONDS - second };
}
