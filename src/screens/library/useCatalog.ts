import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { CatalogNode } from '../../domain/library/catalog';
import { useIsOnline, useLibrary } from './useLibrary';
import type { LoadState } from './useLoad';

/** Loads the catalog while the screen is focused and the phone is online, and at no other time. */
export function useCatalog(): LoadState<CatalogNode[]> {
  const store = useLibrary().catalog;
  const isOnline = useIsOnline();
  const { catalog, error } = useStore(store);
  useFocusEffect(
    useCallback(() => {
      if (isOnline) void store.load();
    }, [store, isOnline]),
  );
  const retry = (): void => void store.load();
  if (catalog) return { status: 'loaded', value: catalog.categories, retry };
  return error ? { status: 'failed', error, retry } : { status: 'loading', retry };
}
