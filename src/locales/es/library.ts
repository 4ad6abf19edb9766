import type { Translation } from '../types';

export const library: Translation<'es'>['library'] = {
  title: 'Biblioteca',
};
