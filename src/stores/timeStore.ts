import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDayPart, toDateKey, type DateKey, type DayPart } from '../domain/calendar/dates';
import type { Services } from '../services/services';
import { combineSubscriptions, type Unsubscribe } from '../services/subscriptions';

export interface TimeState {
  today: DateKey;
  dayPart: DayPart;
}

export interface TimeStore extends StoreApi<TimeState> {
  start(): Unsubscribe;
}

export function createTimeStore({ clock, appState }: Services): TimeStore {
  function readTime(): TimeState {
    const now = clock.now();
    return { today: toDateKey(now), dayPart: getDayPart(now) };
  }

  const store = createStore<TimeState>(readTime);
  const refreshTime = (): void => store.setState(readTime());

  function start(): Unsubscribe {
    // Timers do not run in the background, so a resume also refreshes the time.
    return combineSubscriptions(clock.subscribe(refreshTime), appState.subscribe(refreshTime));
  }

  return { ...store, start };
}
