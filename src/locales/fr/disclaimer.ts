import type { Translation } from '../types';

export const disclaimer: Translation<'fr'>['disclaimer'] = {
  title: 'Avertissement',
  personal: {
    title: 'Un outil personnel',
    message: 'Les points et les séries sont là pour vous encourager. Ils ne mesurent ni une mitsva ni une personne.',
  },
  advice: {
    title: 'Pas une source de conseils',
    message:
      'Pinkas ne donne aucun avis halakhique, rabbinique, médical ou thérapeutique. Pour cela, adressez-vous à un rabbin ou à un professionnel qualifié.',
  },
  privacy: {
    title: 'Rien qu’à vous',
    message:
      'Votre journal n’existe que sur ce téléphone. Exportez une sauvegarde de temps en temps, car personne d’autre n’en a de copie.',
  },
};
