import type { Translation } from '../types';

export const sos: Translation<'ru'>['sos'] = {
  title: 'Трудная минута',
};
