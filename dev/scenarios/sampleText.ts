import type { LocalizedText } from '../../src/domain/language';

export const SAMPLE_FOCUS_NOTE: LocalizedText = {
  he: 'קודם לחשוב, במיוחד ליד שולחן האוכל.',
  en: 'Think first, especially at the dinner table.',
  es: 'Pensar primero, sobre todo en la mesa.',
  ru: 'Сначала подумать, особенно за столом.',
  fr: 'Réfléchir d’abord, surtout à table.',
};

export const SAMPLE_DAY_NOTES: LocalizedText[] = [
  {
    he: 'התפילה הבוקר הייתה רגועה. מחר לצאת חמש דקות קודם.',
    en: 'Prayer was calm this morning. Tomorrow I will leave five minutes earlier.',
    es: 'La tefilá de hoy fue tranquila. Mañana saldré cinco minutos antes.',
    ru: 'Утром молитва шла спокойно. Завтра выйду на пять минут раньше.',
    fr: 'La prière était sereine ce matin. Demain, je pars cinq minutes plus tôt.',
  },
  {
    he: 'עניתי מהר מדי בעבודה, ואחר כך ביקשתי סליחה.',
    en: 'I answered too quickly at work, and apologized afterwards.',
    es: 'Respondí demasiado rápido en el trabajo y después pedí perdón.',
    ru: 'На работе вырвался резкий ответ, потом пришлось извиниться.',
    fr: 'J’ai répondu trop vite au travail, puis j’ai demandé pardon.',
  },
  {
    he: 'שיחה ארוכה עם סבתא. יש הרבה על מה להודות.',
    en: 'A long call with Grandma. There is a lot to be grateful for.',
    es: 'Una larga llamada con la abuela. Hay mucho que agradecer.',
    ru: 'Долгий разговор с бабушкой. Есть за что благодарить.',
    fr: 'Un long appel avec ma grand-mère. Il y a tant de raisons de remercier.',
  },
];
