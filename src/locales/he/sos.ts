import type { Translation } from '../types';

export const sos: Translation<'he'>['sos'] = {
  title: 'רגע קשה',
};
