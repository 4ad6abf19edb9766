import type { Unsubscribe } from './subscriptions';

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
