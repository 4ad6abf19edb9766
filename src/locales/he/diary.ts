import type { Translation } from '../types';

export const diary: Translation<'he'>['diary'] = {
  history: 'היסטוריה',
};
