import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays';
import { useLibrary } from './useLibrary';

/** Returns a function that cancels a book's download or deletes its saved copy, and reports a failure. */
export function useRemoveBook(): (bookTitle: string) => void {
  const { t } = useTranslation();
  const { savedBooks } = useLibrary();
  const { showSnackbar } = useOverlays();
  return (bookTitle) =>
    void savedBooks.removeBook(bookTitle).catch(() => showSnackbar({ text: t('library.remove.failed') }));
}
