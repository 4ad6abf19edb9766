import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toMegabytes } from '../../domain/library/bookSize';
import type { Bilingual } from '../../domain/library/savedBookSchema';
import { useLocale } from '../../hooks/useLocale';
import { useStores } from '../../hooks/useStores';
import type { LibrarySession } from '../../stores/library/librarySession';

export function useLibrary(): LibrarySession {
  return useStore(useStores().library, (state) => state.session);
}

export function useIsOnline(): boolean {
  return useStore(useStores().library, (state) => state.isOnline);
}

/** Sefaria has Hebrew and English, so every interface language but Hebrew leads with English. */
export function useTextLanguages(): { primary: keyof Bilingual; secondary: keyof Bilingual } {
  return useLocale().language === 'he' ? { primary: 'he', secondary: 'en' } : { primary: 'en', secondary: 'he' };
}

export function useFormatSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  return (sizeBytes) => t('library.size', { size: toMegabytes(sizeBytes) });
}

/** Returns a function that gives the accessible name of a title that is shown in both languages. */
export function useFormatTitles(): (title: Bilingual) => string {
  const { primary, secondary } = useTextLanguages();
  return (title) => (title.en === title.he ? title.en : `${title[primary]}, ${title[secondary]}`);
}
