import type { Translation } from '../types';

export const sos: Translation<'ru'>['sos'] = {
  title: 'Трудная минута',
  button: 'SOS',
  breathing: {
    inhale: 'Вдох',
    hold: 'Задержка',
    exhale: 'Выдох',
    paused: 'Пауза',
    pattern: 'Вдох {{inhale}} · задержка {{hold}} · выдох {{exhale}}',
    pauseHint: 'Нажмите на круг для паузы',
    resumeHint: 'Нажмите на круг, чтобы продолжить',
  },
  nextQuote: 'Другая цитата',
  feelingsTitle: 'Что я чувствую?',
  nextEncouragement: 'Ещё одна мысль',
  helpNote:
    'Приложение не заменяет помощь специалиста. Если вы в опасности, немедленно обратитесь в местную экстренную службу.',
};
