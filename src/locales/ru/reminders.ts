import type { Translation } from '../types';

export const reminders: Translation<'ru'>['reminders'] = {
  title: 'Напоминания о молитве',
};
