import type { Translation } from '../types';

export const inspiration: Translation<'fr'>['inspiration'] = {
  title: 'Inspiration du jour',
};
