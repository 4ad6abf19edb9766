import type { Translation } from '../types';

export const inspiration: Translation<'es'>['inspiration'] = {
  title: 'Inspiración del día',
};
