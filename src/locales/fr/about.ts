import type { Translation } from '../types';

export const about: Translation<'fr'>['about'] = {
  title: 'À propos de Pinkas',
};
