import type { Translation } from '../types';

export const share: Translation<'he'>['share'] = {
  title: 'שיתוף',
  action: 'שיתוף',
  previewNote: 'רק התמונה הזאת תשותף, ורק עם מי שבוחרים.',
  showTitles: 'הצגת היעדים שלי',
  showTitlesHint: 'מה שבוצע, לפי שם וקטגוריה',
  failedTitle: 'שיתוף התמונה לא הצליח',
  failedMessage: 'אפשר ללחוץ על ״שיתוף״ ולנסות שוב.',
  day: {
    empty: 'דף חדש',
    partial: 'צעד אחר צעד',
    complete: 'יום מלא',
    points_one: 'נקודה',
    points_two: 'נקודות',
    points_other: 'נקודות',
    moreGoals_one: 'ועוד יעד אחד',
    moreGoals_two: 'ועוד שני יעדים',
    moreGoals_other: 'ועוד {{count}} יעדים',
  },
};
