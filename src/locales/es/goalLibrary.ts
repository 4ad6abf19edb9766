import type { Translation } from '../types';

export const goalLibrary: Translation<'es'>['goalLibrary'] = {
  title: 'Catálogo de metas',
};
