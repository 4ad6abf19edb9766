import type { Translation } from '../types';

export const settings: Translation<'es'>['settings'] = {
  title: 'Ajustes',
  privacyAndBackup: 'Privacidad y copias',
  general: 'General',
  language: 'Idioma',
  appearance: 'Apariencia',
  appearances: {
    system: 'Como el teléfono',
    light: 'Clara',
    dark: 'Oscura',
  },
  restDays: 'Shabat y fiestas',
  region: 'Calendario de fiestas',
  regionMessage: 'Determina los días de fiesta y la parashá semanal.',
  regions: {
    israel: 'Israel',
    diaspora: 'Diáspora',
  },
  skipRestDays: 'Shabat y las fiestas no cortan mi racha',
  skipRestDaysHint: 'Sin marcas, esos días no cuentan',
  showDisclaimer: 'Ver el aviso',
};
