import type { Translation } from '../types';

export const settings: Translation<'ru'>['settings'] = {
  title: 'Настройки',
  privacyAndBackup: 'Защита и копии',
  general: 'Общие',
  language: 'Язык',
  appearance: 'Оформление',
  appearances: {
    system: 'Как на телефоне',
    light: 'Светлое',
    dark: 'Тёмное',
  },
  restDays: 'Шаббат и праздники',
  region: 'Календарь праздников',
  regionMessage: 'Определяет дни праздников и недельную главу.',
  regions: {
    israel: 'Израиль',
    diaspora: 'Диаспора',
  },
  skipRestDays: 'Шаббат и праздники не прерывают серию',
  skipRestDaysHint: 'День покоя без отметок пропускается',
  showDisclaimer: 'Важное примечание',
};
