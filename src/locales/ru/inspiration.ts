import type { Translation } from '../types';

export const inspiration: Translation<'ru'>['inspiration'] = {
  title: 'Мысль дня',
  share: 'Поделиться цитатой',
  openHint: 'Открывает цитату',
  earlierDays: 'Предыдущие дни',
};
