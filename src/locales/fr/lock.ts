import type { Translation } from '../types';

export const lock: Translation<'fr'>['lock'] = {
  title: 'Verrouillage',
};
