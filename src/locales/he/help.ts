import type { Translation } from '../types';

export const help: Translation<'he'>['help'] = {
  title: 'עזרה',
  greeting: 'אפשר לשאול אותי על כל דבר בפנקס. התשובות נמצאות בטלפון הזה, בלי אינטרנט.',
  fallback: 'לא מצאתי תשובה — אפשר לנסות: גיבוי, נעילה, נקודות…',
  placeholder: 'הקלדת שאלה',
  send: 'שליחה',
  open: 'מעבר אל {{screen}}',
  examplesHeading: 'למשל',
  examples: {
    overview: 'מאיפה מתחילים?',
    restDayStreak: 'האם שבת קוטעת את הרצף?',
    privacy: 'מי יכול לראות את היומן שלי?',
  },
  topics: {
    backup: 'גיבוי',
    lock: 'נעילה',
    points: 'נקודות',
    reminders: 'תזכורות',
  },
};
