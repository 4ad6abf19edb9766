import type { Translation } from '../types';

export const sos: Translation<'he'>['sos'] = {
  title: 'רגע קשה',
  button: 'SOS',
  breathing: {
    inhale: 'שאיפה',
    hold: 'עצירה',
    exhale: 'נשיפה',
    paused: 'בהשהיה',
    pattern: 'שאיפה {{inhale}} · עצירה {{hold}} · נשיפה {{exhale}}',
    pauseHint: 'לחיצה על העיגול להשהיה',
    resumeHint: 'לחיצה על העיגול להמשך',
  },
  nextQuote: 'ציטוט נוסף',
  feelingsTitle: 'מה עובר עליי?',
  nextEncouragement: 'מחשבה נוספת',
  helpNote: 'האפליקציה אינה תחליף לעזרה מקצועית. במצב סכנה יש לפנות מיד לשירותי החירום המקומיים.',
};
