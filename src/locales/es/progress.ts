import type { Translation } from '../types';

export const progress: Translation<'es'>['progress'] = {
  title: 'Progreso',
};
