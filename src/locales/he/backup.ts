import type { Translation } from '../types';

export const backup: Translation<'he'>['backup'] = {
  title: 'גיבוי',
  erase: {
    title: 'מחיקת כל הנתונים',
  },
};
