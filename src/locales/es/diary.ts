import type { Translation } from '../types';

export const diary: Translation<'es'>['diary'] = {
  history: 'Historial',
};
