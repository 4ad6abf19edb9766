import type { Translation } from '../types';

export const progress: Translation<'fr'>['progress'] = {
  title: 'Progrès',
};
