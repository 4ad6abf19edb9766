import type { Translation } from '../types';

export const focus: Translation<'he'>['focus'] = {
  title: 'המיקוד החודשי',
};
