import type { Translation } from '../types';

export const onboarding: Translation<'ru'>['onboarding'] = {
  tagline: 'Тихий итог каждого дня.',
  privacy: 'Без аккаунта. Дневник остаётся на этом телефоне.',
  begin: 'Начать',
  disclaimerTitle: 'Прежде чем начать',
  acknowledge: 'Понятно',
  firstGoalTitle: 'Начните с малого',
  firstGoalMessage: 'Добавьте готовый набор или напишите свою цель. Потом всё можно изменить.',
  ownGoal: 'Своя цель',
  skip: 'Пока пропустить',
};
