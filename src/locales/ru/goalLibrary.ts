import type { Translation } from '../types';

export const goalLibrary: Translation<'ru'>['goalLibrary'] = {
  title: 'Готовые цели',
  topics: 'Темы',
  allTopics: 'Все',
  moreTopics: 'Ещё',
  add: 'Добавить',
  addAll: 'Добавить все',
  added: 'Добавлено',
  pointsPerDay: '{{points}} в день',
  pointsPerWeek: '{{points}} в неделю',
  addedCount_one: 'Добавлена {{count}} цель',
  addedCount_few: 'Добавлены {{count}} цели',
  addedCount_many: 'Добавлено {{count}} целей',
  addedCount_other: 'Добавлены {{count}} цели',
  alreadyAdded: 'Все эти цели у вас уже есть',
  starterTitle: 'Или готовый набор',
};
