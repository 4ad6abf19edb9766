import type { Translation } from '../types';

export const share: Translation<'es'>['share'] = {
  title: 'Compartir',
};
