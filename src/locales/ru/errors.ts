import type { Translation } from '../types';

export const errors: Translation<'ru'>['errors'] = {
  outsideEditWindow: 'Исправить можно только последние 3 дня',
  goalLimit: 'В дневнике может быть до {{goalLimit}} целей. Удалите одну, чтобы освободить место.',
  categoryLimit: 'В дневнике может быть до {{categoryLimit}} категорий. Удалите одну, чтобы освободить место.',
  categoryNotEmpty: 'Сначала перенесите цели в другую категорию.',
  invalidValue: 'Не удалось сохранить. Проверьте введённое.',
  notFound: 'Эта запись удалена.',
  saveFailed: 'Последние изменения не сохранены. Возможно, на телефоне нет места.',
  crashTitle: 'Что-то пошло не так',
  crashMessage: 'Не удалось показать этот экран. Ваш дневник по-прежнему на телефоне.',
};
