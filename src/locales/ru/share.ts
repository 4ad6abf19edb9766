import type { Translation } from '../types';

export const share: Translation<'ru'>['share'] = {
  title: 'Поделиться',
  action: 'Поделиться',
  previewNote: 'Отправится только эта картинка, а кому — выбираете вы.',
  showTitles: 'Показать мои цели',
  showTitlesHint: 'Названия выполненных целей и категорий',
  failedTitle: 'Не удалось поделиться',
  failedMessage: 'Нажмите «Поделиться» ещё раз.',
  day: {
    empty: 'Новая страница',
    partial: 'Шаг за шагом',
    complete: 'День прожит сполна',
    points_one: 'балл',
    points_few: 'балла',
    points_many: 'баллов',
    points_other: 'балла',
    moreGoals_one: 'и ещё {{count}} цель',
    moreGoals_few: 'и ещё {{count}} цели',
    moreGoals_many: 'и ещё {{count}} целей',
    moreGoals_other: 'и ещё {{count}} цели',
  },
};
