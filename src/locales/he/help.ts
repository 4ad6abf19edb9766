import type { Translation } from '../types';

export const help: Translation<'he'>['help'] = {
  title: 'עזרה',
};
