import type { Translation } from '../types';

export const inspiration: Translation<'es'>['inspiration'] = {
  title: 'Inspiración del día',
  share: 'Compartir la cita',
  openHint: 'Abre la cita',
  earlierDays: 'Días anteriores',
};
