import type { Translation } from '../types';

export const about: Translation<'ru'>['about'] = {
  title: 'О приложении',
};
