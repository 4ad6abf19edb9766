import type { Translation } from '../types';

export const reminders: Translation<'he'>['reminders'] = {
  title: 'תזכורות לתפילה',
};
