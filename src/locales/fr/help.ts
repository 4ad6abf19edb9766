import type { Translation } from '../types';

export const help: Translation<'fr'>['help'] = {
  title: 'Aide',
};
