import type { Translation } from '../types';

export const focus: Translation<'ru'>['focus'] = {
  title: 'Фокус месяца',
};
