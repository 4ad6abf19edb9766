import type { Translation } from '../types';

export const share: Translation<'fr'>['share'] = {
  title: 'Partager',
};
