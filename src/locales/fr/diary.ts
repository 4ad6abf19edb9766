import type { Translation } from '../types';

export const diary: Translation<'fr'>['diary'] = {
  history: 'Historique',
};
