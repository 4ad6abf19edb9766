import type { Translation } from '../types';

export const library: Translation<'ru'>['library'] = {
  title: 'Библиотека',
};
