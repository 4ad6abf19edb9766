import type { Translation } from '../types';

export const goalLibrary: Translation<'ru'>['goalLibrary'] = {
  title: 'Готовые цели',
};
