import type { Unsubscribe } from './subscriptions';

/** `inactive` occurs only on iOS: under a system prompt and in the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}
