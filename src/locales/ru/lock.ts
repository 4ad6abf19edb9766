import type { Translation } from '../types';

export const lock: Translation<'ru'>['lock'] = {
  title: 'Блокировка',
};
