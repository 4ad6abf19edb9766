import type { Translation } from '../types';

export const library: Translation<'fr'>['library'] = {
  title: 'Bibliothèque',
};
