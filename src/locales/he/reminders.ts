import type { Translation } from '../types';

export const reminders: Translation<'he'>['reminders'] = {
  title: 'תזכורות לתפילה',
  prayers: {
    shacharit: 'שחרית',
    mincha: 'מנחה',
    maariv: 'ערבית',
  },
  notifications: {
    shacharit: 'יום חדש. הגיע הזמן לתפילת שחרית.',
    mincha: 'רגע של עצירה. הגיע הזמן לתפילת מנחה.',
    maariv: 'היום מסתיים. הגיע הזמן לתפילת ערבית.',
  },
  timeTitle: 'תזכורת ל{{prayer}}',
  silence: 'שקט בשבתות ובחגים',
  silenceHint: 'החל מ־{{time}} בערב שבת או חג',
  pickerFailed: 'לא ניתן לפתוח את בחירת השעה. אפשר לנסות שוב.',
  actionFailed: 'הפעולה לא הצליחה. אפשר לנסות שוב בעוד רגע.',
  problems: {
    permissionDenied: {
      title: 'יש לאפשר התראות בהגדרות המערכת',
      message: 'אחר כך אפשר לחזור ולהפעיל את התזכורות.',
      action: 'פתיחת ההגדרות',
    },
    schedulingFailed: {
      title: 'עדכון התזכורות לא הצליח',
      message: 'הבחירות נשמרו, אך ייתכן שהתזכורות עדיין לא פועלות לפיהן.',
      action: 'ניסיון נוסף',
    },
    inexactAlarms: {
      title: 'התזכורות עלולות להגיע באיחור',
      message: 'כדי לקבל אותן בדיוק בזמן, יש לאשר את ההרשאה ״שעונים מעוררים ותזכורות״.',
      action: 'אישור זמנים מדויקים',
    },
  },
};
