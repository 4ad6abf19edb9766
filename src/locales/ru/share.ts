import type { Translation } from '../types';

export const share: Translation<'ru'>['share'] = {
  title: 'Поделиться',
};
