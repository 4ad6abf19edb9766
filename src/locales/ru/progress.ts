import type { Translation } from '../types';

export const progress: Translation<'ru'>['progress'] = {
  title: 'Прогресс',
};
