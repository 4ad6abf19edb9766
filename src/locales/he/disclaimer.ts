import type { Translation } from '../types';

export const disclaimer: Translation<'he'>['disclaimer'] = {
  title: 'הבהרה',
  personal: {
    title: 'כלי אישי',
    message: 'הנקודות והרצפים נועדו לעודד. הם אינם מודדים מצווה ואינם מודדים אדם.',
  },
  advice: {
    title: 'לא תחליף לייעוץ',
    message: 'פנקס אינו נותן ייעוץ הלכתי, רבני, רפואי או טיפולי. בשאלות כאלה יש לפנות לרב או לאיש מקצוע מוסמך.',
  },
  privacy: {
    title: 'רק שלך',
    message: 'היומן נשמר רק בטלפון הזה. כדאי לייצא גיבוי מדי פעם, כי לאף אחד אחר אין עותק.',
  },
};
