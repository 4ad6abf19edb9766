import type { Translation } from '../types';

export const help: Translation<'ru'>['help'] = {
  title: 'Помощь',
};
