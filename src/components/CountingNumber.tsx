import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../hooks/useLocale';
import { durationMs } from '../theme/metrics';
import { AppText, type AppTextProps } from './AppText';

const STEP_COUNT = 10;

/** Counts to `value` when it changes. The parent's accessible name states the final value. */
export function CountingNumber({ value, ...textProps }: AppTextProps & { value: number }): ReactNode {
  const { formatNumber } = useLocale();
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(value);
  const latestValue = useRef(value);

  useEffect(() => {
    const startValue = latestValue.current;
    if (startValue === value || isMotionReduced) return;
    let step = 0;
    const timer = setInterval(() => {
      step += 1;
      latestValue.current = Math.round(startValue + ((value - startValue) * step) / STEP_COUNT);
      setDisplayedValue(latestValue.current);
      if (step === STEP_COUNT) clearInterval(timer);
    }, durationMs.slow / STEP_COUNT);
    return () => clearInterval(timer);
  }, [value, isMotionReduced]);

  return <AppText {...textProps}>{formatNumber(isMotionReduced ? value : displayedValue)}</AppText>;
}
