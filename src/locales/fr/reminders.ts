import type { Translation } from '../types';

export const reminders: Translation<'fr'>['reminders'] = {
  title: 'Rappels de prière',
  prayers: {
    shacharit: 'Cha’harit',
    mincha: 'Min’ha',
    maariv: 'Arvit',
  },
  notifications: {
    shacharit: 'Un nouveau jour. C’est l’heure de la prière du matin.',
    mincha: 'Une pause dans la journée. C’est l’heure de la prière de l’après-midi.',
    maariv: 'La journée s’achève. C’est l’heure de la prière du soir.',
  },
  timeTitle: 'Rappel pour {{prayer}}',
  silence: 'Silence le Chabbat et les fêtes',
  silenceHint: 'Dès {{time}} la veille',
  pickerFailed: 'Impossible d’ouvrir le choix de l’heure. Réessayez.',
  actionFailed: 'Cela n’a pas fonctionné. Réessayez dans un instant.',
  problems: {
    permissionDenied: {
      title: 'Autorisez les notifications dans les réglages du système',
      message: 'Revenez ensuite activer vos rappels.',
      action: 'Ouvrir les réglages',
    },
    schedulingFailed: {
      title: 'Impossible de mettre à jour vos rappels',
      message: 'Vos choix sont enregistrés, mais ne sont peut-être pas encore appliqués.',
      action: 'Réessayer',
    },
    inexactAlarms: {
      title: 'Les rappels peuvent arriver en retard',
      message: 'Autorisez « Alarmes et rappels » pour les recevoir à l’heure exacte.',
      action: 'Autoriser l’heure exacte',
    },
  },
};
