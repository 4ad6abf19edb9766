import type { Translation } from '../types';

export const today: Translation<'ru'>['today'] = {
  greeting: {
    morning: 'Доброе утро',
    afternoon: 'Добрый день',
    evening: 'Добрый вечер',
    night: 'Доброй ночи',
  },
  pointsToday: 'сегодня',
  pointsThatDay: 'за тот день',
  pointsInTotal: 'всего',
  streak_one: 'день подряд',
  streak_few: 'дня подряд',
  streak_many: 'дней подряд',
  streak_other: 'дня подряд',
  shortPoints: '{{points, number}} б.',
  encouragement: {
    start: 'Чистый лист. Начните с малого.',
    remaining_one: 'Ещё {{count}}. Шаг за шагом.',
    remaining_few: 'Ещё {{count}}. Шаг за шагом.',
    remaining_many: 'Ещё {{count}}. Шаг за шагом.',
    remaining_other: 'Ещё {{count}}. Шаг за шагом.',
    complete: 'Всё сделано. Яшар коах!',
  },
  addGoal: 'Добавить цель',
  browseLibrary: 'Готовые цели',
  editGoal: 'Изменить цель',
  removedGoal: '{{title}} (удалена)',
  empty: {
    title: 'Целей пока нет',
    message: 'Выберите одно небольшое дело на сегодня. Его всегда можно изменить.',
  },
  unscheduled: {
    title: 'Ничего не запланировано',
    message: 'На этот день не приходится ни одна из ваших целей.',
  },
  draft: {
    title: 'Есть несохранённая цель',
    resume: 'Продолжить правку',
  },
  pastDay: {
    title: 'Вы исправляете прошедший день',
    backToToday: 'К сегодняшнему дню',
    next: 'Далее: {{day}}',
  },
  beforeGoals: {
    title: 'Целей тогда ещё не было',
    message: 'Цели добавлены позже. Если вы уже выполняли их, начните отсчёт с этого дня.',
    laterCount_one: '{{count}} цель добавлена позже этого дня.',
    laterCount_few: '{{count}} цели добавлены позже этого дня.',
    laterCount_many: '{{count}} целей добавлено позже этого дня.',
    laterCount_other: '{{count}} цели добавлены позже этого дня.',
    start: 'Начать с этого дня',
  },
  strip: 'Дни, которые можно исправить',
  shareDay: 'Поделиться итогом дня',
  inactive: {
    title: 'Все цели на паузе',
    message: 'Включите любую снова, когда захотите.',
    open: 'Показать неактивные цели',
  },
};
