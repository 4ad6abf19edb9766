import type { Translation } from '../types';

export const reminders: Translation<'es'>['reminders'] = {
  title: 'Recordatorios de tefilá',
  prayers: {
    shacharit: 'Shajarit',
    mincha: 'Minjá',
    maariv: 'Arvit',
  },
  notifications: {
    shacharit: 'Un nuevo día. Es hora del rezo de la mañana.',
    mincha: 'Una pausa en el día. Es hora del rezo de la tarde.',
    maariv: 'El día termina. Es hora del rezo de la noche.',
  },
  timeTitle: 'Recordatorio de {{prayer}}',
  silence: 'Silencio en Shabat y fiestas',
  silenceHint: 'Desde las {{time}} de la víspera',
  pickerFailed: 'No se pudo abrir el selector de hora. Inténtalo de nuevo.',
  actionFailed: 'No funcionó. Inténtalo de nuevo en un momento.',
  problems: {
    permissionDenied: {
      title: 'Permite las notificaciones en los ajustes del sistema',
      message: 'Después vuelve y activa tus recordatorios.',
      action: 'Abrir ajustes',
    },
    schedulingFailed: {
      title: 'No se pudieron actualizar tus recordatorios',
      message: 'Tus cambios están guardados, pero puede que aún no se apliquen.',
      action: 'Reintentar',
    },
    inexactAlarms: {
      title: 'Los recordatorios pueden llegar tarde',
      message: 'Permite «Alarmas y recordatorios» para recibirlos a la hora exacta.',
      action: 'Permitir horas exactas',
    },
  },
};
