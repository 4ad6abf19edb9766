import type { Translation } from '../types';

export const goalLibrary: Translation<'fr'>['goalLibrary'] = {
  title: 'Catalogue d’objectifs',
  topics: 'Thèmes',
  allTopics: 'Tous',
  moreTopics: 'Plus',
  add: 'Ajouter',
  addAll: 'Tout ajouter',
  added: 'Ajouté',
  pointsPerDay: '{{points}} par jour',
  pointsPerWeek: '{{points}} par semaine',
  addedCount_one: '{{count}} objectif ajouté',
  addedCount_many: '{{count}} objectifs ajoutés',
  addedCount_other: '{{count}} objectifs ajoutés',
  alreadyAdded: 'Vous avez déjà tous ces objectifs',
  starterTitle: 'Ou un ensemble tout prêt',
};
