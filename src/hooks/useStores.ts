import { createContext, use } from 'react';
import type { Services } from '../services/services';
import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext ancestor');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
