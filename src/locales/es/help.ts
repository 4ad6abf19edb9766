import type { Translation } from '../types';

export const help: Translation<'es'>['help'] = {
  title: 'Ayuda',
  greeting: 'Pregúntame cómo funciona cualquier cosa de Pinkas. Respondo desde este teléfono, sin internet.',
  fallback: 'No encontré eso — prueba con: copia de seguridad, bloqueo, puntos…',
  placeholder: 'Escribe una pregunta',
  send: 'Enviar',
  open: 'Abrir {{screen}}',
  examplesHeading: 'Por ejemplo',
  examples: {
    overview: '¿Por dónde empiezo?',
    restDayStreak: '¿Shabat corta mi racha?',
    privacy: '¿Quién puede ver mi diario?',
  },
  topics: {
    backup: 'Copia',
    lock: 'Bloqueo',
    points: 'Puntos',
    reminders: 'Recordatorios',
  },
};
