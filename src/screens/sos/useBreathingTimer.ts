import { useEffect, useEffectEvent, useState } from 'react';
import { getBreathingStep, type BreathingStep } from '../../domain/breathing';
import { useServices } from '../../hooks/useStores';

export const MS_PER_SECOND = 1000;

export interface BreathingTimer extends BreathingStep {
  isPaused: boolean;
  togglePause(): void;
}

/** Starts at once, and pauses when the app leaves the foreground. */
export function useBreathingTimer(): BreathingTimer {
  const { appState, clock } = useServices();
  const [isPaused, setIsPaused] = useState(false);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const getElapsedSeconds = useEffectEvent(() => elapsedSeconds);

  useEffect(() => appState.subscribe((status) => status !== 'active' && setIsPaused(true)), [appState]);

  useEffect(() => {
    if (isPaused) return;
    const startMs = clock.now().getTime() - getElapsedSeconds() * MS_PER_SECOND;
    // Each tick reads the clock and aims at the next whole second, so a late timer never accumulates.
    function tick(): void {
      const elapsedMs = clock.now().getTime() - startMs;
      const wholeSeconds = Math.floor(elapsedMs / MS_PER_SECOND);
      setElapsedSeconds(wholeSeconds);
      timer = setTimeout(tick, (wholeSeconds + 1) * MS_PER_SECOND - elapsedMs);
    }
    let timer = setTimeout(tick, MS_PER_SECOND);
    return () => clearTimeout(timer);
  }, [clock, isPaused]);

  return { ...getBreathingStep(elapsedSeconds), isPaused, togglePause: () => setIsPaused(!isPaused) };
}
