import type { Translation } from '../types';

export const help: Translation<'ru'>['help'] = {
  title: 'Помощь',
  greeting: 'Спросите меня, как что устроено в Пинкасе. Я отвечаю с этого телефона, без интернета.',
  fallback: 'Ничего не нашлось — попробуйте: резервная копия, блокировка, баллы…',
  placeholder: 'Введите вопрос',
  send: 'Отправить',
  open: 'Открыть «{{screen}}»',
  examplesHeading: 'Например',
  examples: {
    overview: 'С чего начать?',
    restDayStreak: 'Прерывает ли Шаббат серию?',
    privacy: 'Кто видит мой дневник?',
  },
  topics: {
    backup: 'Копия',
    lock: 'Блокировка',
    points: 'Баллы',
    reminders: 'Напоминания',
  },
};
