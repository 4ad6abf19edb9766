import type { Translation } from '../types';

export const backup: Translation<'ru'>['backup'] = {
  title: 'Резервная копия',
  erase: {
    title: 'Удалить все данные',
  },
};
