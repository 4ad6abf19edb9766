import type { Translation } from '../types';

export const reminders: Translation<'ru'>['reminders'] = {
  title: 'Напоминания о молитве',
  prayers: {
    shacharit: 'Шахарит',
    mincha: 'Минха',
    maariv: 'Маарив',
  },
  notifications: {
    shacharit: 'Новый день. Время утренней молитвы.',
    mincha: 'Пауза среди дня. Время дневной молитвы.',
    maariv: 'День подходит к концу. Время вечерней молитвы.',
  },
  timeTitle: 'Напоминание: {{prayer}}',
  silence: 'Тишина в Шаббат и праздники',
  silenceHint: 'С {{time}} накануне',
  pickerFailed: 'Не удалось открыть выбор времени. Попробуйте ещё раз.',
  actionFailed: 'Не получилось. Попробуйте чуть позже.',
  problems: {
    permissionDenied: {
      title: 'Разрешите уведомления в настройках системы',
      message: 'Затем вернитесь и включите напоминания.',
      action: 'Открыть настройки',
    },
    schedulingFailed: {
      title: 'Не удалось обновить напоминания',
      message: 'Ваш выбор сохранён, но, возможно, ещё не применён.',
      action: 'Повторить',
    },
    inexactAlarms: {
      title: 'Напоминания могут опаздывать',
      message: 'Разрешите «Будильники и напоминания», чтобы получать их вовремя.',
      action: 'Разрешить точное время',
    },
  },
};
