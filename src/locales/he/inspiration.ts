import type { Translation } from '../types';

export const inspiration: Translation<'he'>['inspiration'] = {
  title: 'השראה יומית',
  share: 'שיתוף הציטוט',
  openHint: 'פתיחת הציטוט',
  earlierDays: 'מהימים האחרונים',
};
