import type { Translation } from '../types';

export const about: Translation<'he'>['about'] = {
  title: 'על פנקס',
};
