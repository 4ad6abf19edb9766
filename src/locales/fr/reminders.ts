import type { Translation } from '../types';

export const reminders: Translation<'fr'>['reminders'] = {
  title: 'Rappels de prière',
};
