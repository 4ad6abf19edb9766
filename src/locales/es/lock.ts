import type { Translation } from '../types';

export const lock: Translation<'es'>['lock'] = {
  title: 'Bloqueo',
};
