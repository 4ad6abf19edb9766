import type { Translation } from '../types';

export const onboarding: Translation<'he'>['onboarding'] = {
  tagline: 'חשבון נפש שקט, יום אחר יום.',
  privacy: 'בלי חשבון משתמש. היומן נשאר בטלפון הזה.',
  begin: 'מתחילים',
  disclaimerTitle: 'לפני שמתחילים',
  acknowledge: 'הבנתי',
  firstGoalTitle: 'מתחילים בדבר קטן אחד',
  firstGoalMessage: 'אפשר להוסיף ערכה מוכנה או לכתוב יעד משלך. הכול ניתן לשינוי בהמשך.',
  ownGoal: 'יעד משלך',
  skip: 'דילוג בינתיים',
};
