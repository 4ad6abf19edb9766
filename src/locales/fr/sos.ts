import type { Translation } from '../types';

export const sos: Translation<'fr'>['sos'] = {
  title: 'Un moment difficile',
};
