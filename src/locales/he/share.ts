import type { Translation } from '../types';

export const share: Translation<'he'>['share'] = {
  title: 'שיתוף',
};
