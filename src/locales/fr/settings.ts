import type { Translation } from '../types';

export const settings: Translation<'fr'>['settings'] = {
  title: 'Réglages',
  privacyAndBackup: 'Confidentialité et sauvegarde',
  general: 'Général',
  language: 'Langue',
  appearance: 'Apparence',
  appearances: {
    system: 'Comme le téléphone',
    light: 'Claire',
    dark: 'Sombre',
  },
  restDays: 'Chabbat et fêtes',
  region: 'Calendrier des fêtes',
  regionMessage: 'Détermine les jours de fête et la paracha de la semaine.',
  regions: {
    israel: 'Israël',
    diaspora: 'Diaspora',
  },
  skipRestDays: 'Chabbat et les fêtes n’interrompent pas ma série',
  skipRestDaysHint: 'Un jour de repos sans rien de coché est ignoré',
  showDisclaimer: 'Voir l’avertissement',
};
