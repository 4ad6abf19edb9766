import type { Translation } from '../types';

export const share: Translation<'fr'>['share'] = {
  title: 'Partager',
  action: 'Partager',
  previewNote: 'Seule cette image est partagée, et vous choisissez avec qui.',
  showTitles: 'Afficher mes objectifs',
  showTitlesHint: 'Ceux accomplis, avec leur nom et leur catégorie',
  failedTitle: 'Impossible de partager l’image',
  failedMessage: 'Touchez Partager pour réessayer.',
  day: {
    empty: 'Une nouvelle page',
    partial: 'Un pas après l’autre',
    complete: 'Une journée accomplie',
    points_one: 'point',
    points_many: 'points',
    points_other: 'points',
    moreGoals_one: 'et {{count}} autre objectif',
    moreGoals_many: 'et {{count}} autres objectifs',
    moreGoals_other: 'et {{count}} autres objectifs',
  },
};
