import type { Translation } from '../types';

export const goalLibrary: Translation<'he'>['goalLibrary'] = {
  title: 'ספריית היעדים',
};
