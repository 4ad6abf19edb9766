import type { Translation } from '../types';

export const sos: Translation<'he'>['sos'] = {
  title: 'רגע קשה',
  button: 'SOS',
  breathing: {
    inhale: 'שאיפה',
    hold: 'החזקה',
    exhale: 'נשיפה',
    paused: 'בהשהיה',
    pattern: 'שאיפה {{inhale}} · החזקה {{hold}} · נשיפה {{exhale}}',
    pauseHint: 'נגיעה בעיגול להשהיה',
    resumeHint: 'נגיעה בעיגול להמשך',
  },
  nextQuote: 'ציטוט נוסף',
  feelingsTitle: 'מה עובר עליי?',
  nextEncouragement: 'מחשבה נוספת',
  helpNote: 'האפליקציה אינה תחליף לעזרה מקצועית. במצב סכנה יש לפנות מיד לשירותי החירום המקומיים.',
};
