import type { Translation } from '../types';

export const progress: Translation<'he'>['progress'] = {
  title: 'התקדמות',
};
