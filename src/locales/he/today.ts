import type { Translation } from '../types';

export const today: Translation<'he'>['today'] = {
  greeting: {
    morning: 'בוקר טוב',
    afternoon: 'צהריים טובים',
    evening: 'ערב טוב',
    night: 'לילה טוב',
  },
  pointsToday: 'היום',
  pointsThatDay: 'באותו יום',
  pointsInTotal: 'בסך הכול',
  streak_one: 'יום ברצף',
  streak_two: 'ימים ברצף',
  streak_other: 'ימים ברצף',
  shortPoints: '{{points, number}} נק׳',
  encouragement: {
    start: 'דף חדש. מתחילים באחד.',
    remaining_one: 'עוד אחד. כמעט שם.',
    remaining_two: 'עוד שניים. צעד אחר צעד.',
    remaining_other: 'עוד {{count}}. צעד אחר צעד.',
    complete: 'יום מלא. יישר כוח!',
  },
  addGoal: 'הוספת יעד',
  browseLibrary: 'ספריית היעדים',
  editGoal: 'עריכת היעד',
  removedGoal: '{{title}} (הוסר)',
  empty: {
    title: 'עדיין אין יעדים',
    message: 'כדאי לבחור דבר קטן אחד שאפשר לעשות היום. תמיד אפשר לשנות.',
  },
  unscheduled: {
    title: 'אין יעדים ליום הזה',
    message: 'אף אחד מהיעדים לא חל ביום הזה.',
  },
  draft: {
    title: 'יעד ממתין לשמירה',
    resume: 'המשך עריכה',
  },
  pastDay: {
    title: 'תיקון של יום שעבר',
    backToToday: 'חזרה להיום',
    next: 'הבא: {{day}}',
  },
  beforeGoals: {
    title: 'לפני תחילת היעדים',
    message: 'היעדים נוספו אחרי היום הזה. אם כבר עמדת בהם, אפשר להתחיל אותם מכאן.',
    laterCount_one: 'יעד אחד נוסף אחרי היום הזה.',
    laterCount_two: 'שני יעדים נוספו אחרי היום הזה.',
    laterCount_other: '{{count}} יעדים נוספו אחרי היום הזה.',
    start: 'להתחיל מהיום הזה',
  },
  strip: 'ימים שאפשר לתקן',
  shareDay: 'שיתוף היום',
  inactive: {
    title: 'כל היעדים בהשהיה',
    message: 'אפשר להפעיל יעד מחדש בכל רגע שמתאים.',
    open: 'הצגת היעדים הלא פעילים',
  },
};
