import type { Translation } from '../types';

export const settings: Translation<'he'>['settings'] = {
  title: 'הגדרות',
  privacyAndBackup: 'פרטיות וגיבוי',
  general: 'כללי',
  language: 'שפה',
  appearance: 'מראה',
  appearances: {
    system: 'כמו בטלפון',
    light: 'בהיר',
    dark: 'כהה',
  },
  restDays: 'שבתות וחגים',
  region: 'לוח החגים',
  regionMessage: 'קובע את ימי החג ואת פרשת השבוע.',
  regions: {
    israel: 'ארץ ישראל',
    diaspora: 'חוץ לארץ',
  },
  skipRestDays: 'שבתות וחגים לא קוטעים את הרצף',
  skipRestDaysHint: 'מדלגים על יום מנוחה שלא סומן',
  showDisclaimer: 'הצגת ההבהרה',
};
