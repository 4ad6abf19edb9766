import type { Translation } from '../types';

export const backup: Translation<'fr'>['backup'] = {
  title: 'Sauvegarde',
  erase: {
    title: 'Supprimer toutes les données',
  },
};
