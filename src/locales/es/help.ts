import type { Translation } from '../types';

export const help: Translation<'es'>['help'] = {
  title: 'Ayuda',
};
