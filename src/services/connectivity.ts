import type { Unsubscribe } from './types';

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
