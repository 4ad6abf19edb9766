import type { Translation } from '../types';

export const progress: Translation<'he'>['progress'] = {
  title: 'התקדמות',
  celebration: {
    single: 'הישג חדש',
    several: 'הישגים חדשים',
  },
  achievement: {
    'first-goal': {
      label: 'יעד ראשון',
      title: 'הצעד הראשון',
      message: 'היעד הראשון נרשם בפנקס. כאן מתחילה כל דרך.',
    },
    'streak-3': {
      label: '3 ימים',
      title: 'חזקה',
      message: 'שלושה ימים ברצף. בשלוש פעמים נוצרת חזקה.',
    },
    'streak-7': {
      label: '7 ימים',
      title: 'שבוע שלם',
      message: 'שבעה ימים ברצף. צעדים קטנים, יום אחר יום, נעשים לדרך.',
    },
    'streak-30': {
      label: '30 יום',
      title: 'חודש ימים',
      message: 'שלושים יום ברצף. ההרגל נעשה טבע שני.',
    },
    'points-1000': {
      label: '1,000 נקודות',
      title: 'פרוטה לפרוטה',
      message: 'אלף נקודות. כל פרוטה ופרוטה מצטרפת לחשבון גדול.',
    },
    'first-focus': {
      label: 'מיקוד מלא',
      title: 'חודש של מיקוד',
      message: 'עשרים יום של עבודה בתחום אחד. כך נבנות המידות.',
    },
    'streak-100': {
      label: '100 יום',
      title: 'אש תמיד',
      message: 'מאה יום ברצף. אש שמטפחים בכל יום אינה כבה.',
    },
    'points-10000': {
      label: '10,000 נקודות',
      title: 'אוצר',
      message: 'עשרת אלפים נקודות, שנאספו מעשה אחר מעשה.',
    },
  },
  history: 'היסטוריה',
  currentStreak: 'רצף נוכחי',
  bestStreak: 'רצף שיא',
  totalPoints: 'סך הנקודות',
  empty: {
    title: 'כאן מתחילה הדרך',
    message: 'אחרי סימון היעד הראשון, הרצף והנקודות יתחילו לצמוח בעמוד הזה.',
    openToday: 'ליעדים של היום',
  },
  chart: {
    title: '30 הימים האחרונים',
    label: 'נקודות לפי יום',
    unit_one: 'נקודה',
    unit_two: 'נקודות',
    unit_other: 'נקודות',
    more: '{{pointsLabel}}, {{difference, number}} יותר מב־30 הימים הקודמים',
    fewer: '{{pointsLabel}}, {{difference, number}} פחות מב־30 הימים הקודמים',
    same: '{{pointsLabel}}, כמו ב־30 הימים הקודמים',
    previousDay: 'היום הקודם',
    nextDay: 'היום הבא',
    quietTitle: 'טוב לחזור',
    quietMessage: 'יעד אחד היום, והתרשים מתחיל מחדש.',
  },
  achievements: 'הישגים',
  unlockedCount: '{{unlockedCount}} מתוך {{totalCount}}',
  unlockedOn: 'הושג בתאריך {{date}}',
  lockedAt: '{{value, number}} מתוך {{target, number}} עד כה',
  condition: {
    goals: 'להוסיף יעד ראשון.',
    streak_one: 'להשלים לפחות יעד אחד ביום, {{count}} ימים ברצף.',
    streak_two: 'להשלים לפחות יעד אחד ביום, {{count}} ימים ברצף.',
    streak_other: 'להשלים לפחות יעד אחד ביום, {{count}} ימים ברצף.',
    points: 'לצבור {{count, number}} נקודות בסך הכול.',
    focusDays: 'להשלים יעד מהמיקוד החודשי ב־{{count}} ימים בחודש אחד.',
  },
  byCategory: 'נקודות לפי קטגוריה',
  byCategoryHint: 'ב־30 הימים האחרונים. לחיצה על קטגוריה מציגה את יעדיה.',
};
