import type { Bilingual } from './savedBookSchema';

export interface ShelfBook {
  bookTitle: string;
  /** The name that learners use, which can differ from the catalog's. */
  name: Bilingual;
  otherSpellings: string;
}

/** Books for self-reckoning. */
export const SHELF: readonly ShelfBook[] = [
  {
    bookTitle: 'Pirkei Avot',
    name: { en: 'Pirkei Avot', he: 'פרקי אבות' },
    otherSpellings: 'Avos Ethics of the Fathers',
  },
  { bookTitle: 'Psalms', name: { en: 'Psalms', he: 'תהילים' }, otherSpellings: 'Tehillim Tehilim תהלים' },
  {
    bookTitle: 'Mesillat Yesharim',
    name: { en: 'Mesillat Yesharim', he: 'מסילת ישרים' },
    otherSpellings: 'Mesilat Mesillas Path of the Just',
  },
  {
    bookTitle: 'Tomer Devorah',
    name: { en: 'Tomer Devorah', he: 'תומר דבורה' },
    otherSpellings: 'Dvora Palm Tree of Deborah',
  },
  {
    bookTitle: 'Mishneh Torah, Repentance',
    name: { en: 'Hilchot Teshuvah', he: 'הלכות תשובה' },
    otherSpellings: 'Hilkhot Hilchos Rambam',
  },
  {
    bookTitle: 'Iggeret HaRamban',
    name: { en: 'Iggeret HaRamban', he: 'אגרת הרמב״ן' },
    otherSpellings: 'Igeret Iggeres איגרת',
  },
];
