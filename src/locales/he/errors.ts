import type { Translation } from '../types';

export const errors: Translation<'he'>['errors'] = {
  outsideEditWindow: 'אפשר לתקן רק את 3 הימים האחרונים',
  goalLimit: 'ביומן יש מקום ל־{{goalLimit}} יעדים לכל היותר. אפשר למחוק יעד כדי לפנות מקום.',
  categoryLimit: 'ביומן יש מקום ל־{{categoryLimit}} קטגוריות לכל היותר. אפשר למחוק קטגוריה כדי לפנות מקום.',
  categoryNotEmpty: 'קודם יש להעביר את היעדים לקטגוריה אחרת.',
  invalidValue: 'לא ניתן לשמור. כדאי לבדוק את מה שהוקלד.',
  notFound: 'הפריט הזה נמחק.',
  saveFailed: 'השינויים האחרונים לא נשמרו. ייתכן שאין מקום בטלפון.',
  crashTitle: 'משהו השתבש',
  crashMessage: 'לא הצלחנו להציג את המסך. היומן עדיין שמור בטלפון.',
};
