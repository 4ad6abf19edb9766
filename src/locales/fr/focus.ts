import type { Translation } from '../types';

export const focus: Translation<'fr'>['focus'] = {
  title: 'Priorité du mois',
};
