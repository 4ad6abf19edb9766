import type { Translation } from '../types';

export const goalLibrary: Translation<'he'>['goalLibrary'] = {
  title: 'ספריית היעדים',
  topics: 'נושאים',
  allTopics: 'הכול',
  moreTopics: 'עוד',
  add: 'הוספה',
  addAll: 'הוספת הכול',
  added: 'נוסף',
  pointsPerDay: '{{points}} ביום',
  pointsPerWeek: '{{points}} בשבוע',
  addedCount_one: 'נוסף יעד אחד',
  addedCount_two: 'נוספו שני יעדים',
  addedCount_other: 'נוספו {{count}} יעדים',
  alreadyAdded: 'כל היעדים האלה כבר ביומן',
  starterTitle: 'או ערכה מוכנה',
};
