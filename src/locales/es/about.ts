import type { Translation } from '../types';

export const about: Translation<'es'>['about'] = {
  title: 'Acerca de Pinkas',
};
