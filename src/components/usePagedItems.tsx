import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const PAGE_SIZE = 12;

/** Returns the first pages of `items`, and a button for the next page while there is one. */
export function usePagedItems<Item>(items: readonly Item[]): { visibleItems: Item[]; showMoreButton: ReactNode } {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const showMoreButton = items.length > visibleCount && (
    <Button variant="plain" label={t('common.showMore')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
  );
  return { visibleItems: items.slice(0, visibleCount), showMoreButton };
}
