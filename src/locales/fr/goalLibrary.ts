import type { Translation } from '../types';

export const goalLibrary: Translation<'fr'>['goalLibrary'] = {
  title: 'Catalogue d’objectifs',
};
