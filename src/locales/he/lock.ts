import type { Translation } from '../types';

export const lock: Translation<'he'>['lock'] = {
  title: 'נעילת האפליקציה',
};
