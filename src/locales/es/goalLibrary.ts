import type { Translation } from '../types';

export const goalLibrary: Translation<'es'>['goalLibrary'] = {
  title: 'Catálogo de metas',
  topics: 'Temas',
  allTopics: 'Todos',
  moreTopics: 'Más',
  add: 'Añadir',
  addAll: 'Añadir todas',
  added: 'Añadida',
  pointsPerDay: '{{points}} al día',
  pointsPerWeek: '{{points}} por semana',
  addedCount_one: '{{count}} meta añadida',
  addedCount_many: '{{count}} metas añadidas',
  addedCount_other: '{{count}} metas añadidas',
  alreadyAdded: 'Ya tienes todas estas metas',
  starterTitle: 'O un paquete',
};
