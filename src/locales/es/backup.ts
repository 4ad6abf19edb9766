import type { Translation } from '../types';

export const backup: Translation<'es'>['backup'] = {
  title: 'Copia de seguridad',
  erase: {
    title: 'Eliminar todos los datos',
  },
};
