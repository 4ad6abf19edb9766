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
};
