import type { Translation } from '../types';

export const diary: Translation<'ru'>['diary'] = {
  history: 'История',
};
