import type { Translation } from '../types';

export const sos: Translation<'es'>['sos'] = {
  title: 'Un momento difícil',
};
