import type { Translation } from '../types';

export const reminders: Translation<'es'>['reminders'] = {
  title: 'Recordatorios de tefilá',
};
