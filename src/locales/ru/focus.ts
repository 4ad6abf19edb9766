import type { Translation } from '../types';

export const focus: Translation<'ru'>['focus'] = {
  title: 'Фокус месяца',
  badge: 'Фокус',
  cardTitle: 'Фокус на {{month}}: {{category}}',
  invitation: 'Выберите фокус на {{month}}',
  tagline: 'Одна тема на один месяц',
  explanation:
    'Работайте над одной темой шаг за шагом. День засчитан, если выполнена одна из её целей. Для завершения нужно {{target}} дней.',
  categoryDeleted:
    'Категория «{{name}}» удалена. Выберите другую тему: дни, уже выполненные в ней в этом месяце, засчитаются.',
  daysSoFar_one: 'Пока {{doneCount}} из {{count}} дня',
  daysSoFar_few: 'Пока {{doneCount}} из {{count}} дней',
  daysSoFar_many: 'Пока {{doneCount}} из {{count}} дней',
  daysSoFar_other: 'Пока {{doneCount}} из {{count}} дней',
  daysDone_one: '{{doneCount}} из {{count}} дня',
  daysDone_few: '{{doneCount}} из {{count}} дней',
  daysDone_many: '{{doneCount}} из {{count}} дней',
  daysDone_other: '{{doneCount}} из {{count}} дней',
  doneDay: '{{date}}, выполнено',
  quotedNote: '«{{note}}»',
  change: 'Изменить',
  completed: 'Фокус завершён',
  freshStart: 'Новый месяц — новое начало',
  pastMonths: 'Прошлые месяцы',
  target: {
    missing_one: 'Ещё {{count}} день, и фокус месяца завершён',
    missing_few: 'Ещё {{count}} дня, и фокус месяца завершён',
    missing_many: 'Ещё {{count}} дней, и фокус месяца завершён',
    missing_other: 'Ещё {{count}} дня, и фокус месяца завершён',
    complete: 'Фокус месяца завершён. Яшар коах!',
    unreachable: 'Каждый день этого месяца ценен сам по себе',
  },
  form: {
    area: 'Тема',
    categoryRequired: 'Выберите одну тему',
    note: 'Заметка (по желанию)',
    notePlaceholder: 'О чём вы хотите помнить в этом месяце?',
    save: 'Сохранить',
  },
  goals: {
    title: 'Шаг за шагом',
    inactive: 'Неактивна',
    notStarted: 'Первый день впереди',
    emptyTitle: 'Выберите первый шаг',
    emptyMessage: 'В этой теме пока нет целей. Достаточно одной небольшой.',
  },
  review: {
    title: '{{month}}: обзор всех целей',
    steadiest: 'Самая стабильная',
    needsCare: 'Стоит уделить внимание',
  },
};
