import type { Translation } from '../types';

export const library: Translation<'he'>['library'] = {
  title: 'ספרייה',
};
