import type { Translation } from '../types';

export const help: Translation<'fr'>['help'] = {
  title: 'Aide',
  greeting: 'Demandez-moi comment fonctionne Pinkas. Je réponds depuis ce téléphone, sans Internet.',
  fallback: 'Je n’ai pas trouvé — essayez : sauvegarde, verrouillage, points…',
  placeholder: 'Posez une question',
  send: 'Envoyer',
  open: 'Ouvrir « {{screen}} »',
  examplesHeading: 'Par exemple',
  examples: {
    overview: 'Par où commencer ?',
    restDayStreak: 'Chabbat interrompt-il ma série ?',
    privacy: 'Qui peut voir mon journal ?',
  },
  topics: {
    backup: 'Sauvegarde',
    lock: 'Verrouillage',
    points: 'Points',
    reminders: 'Rappels',
  },
};
