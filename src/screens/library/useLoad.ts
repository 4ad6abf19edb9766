import { useEffect, useState } from 'react';

type Load<Value> = (signal: AbortSignal) => Promise<Value>;
type Outcome<Value> = { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type LoadState<Value> = (Outcome<Value> | { status: 'loading' }) & { retry(): void };

/** Runs `load` whenever it changes, and cancels it when it is replaced or the screen closes. */
export function useLoad<Value>(load: Load<Value>): LoadState<Value> {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ load: Load<Value>; attempt: number; outcome: Outcome<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    function finish(outcome: Outcome<Value>): void {
      if (!controller.signal.aborted) setResult({ load, attempt, outcome });
    }
    load(controller.signal).then(
      (value) => finish({ status: 'loaded', value }),
      (error: unknown) => finish({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [load, attempt]);

  const isCurrent = result?.load === load && result.attempt === attempt;
  return { ...(isCurrent ? result.outcome : { status: 'loading' }), retry: () => setAttempt(attempt + 1) };
}
