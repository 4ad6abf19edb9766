import type { Translation } from '../types';

export const focus: Translation<'es'>['focus'] = {
  title: 'Enfoque del mes',
};
