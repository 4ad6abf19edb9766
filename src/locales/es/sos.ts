import type { Translation } from '../types';

export const sos: Translation<'es'>['sos'] = {
  title: 'Un momento difícil',
  button: 'SOS',
  breathing: {
    inhale: 'Inhala',
    hold: 'Mantén',
    exhale: 'Exhala',
    paused: 'En pausa',
    pattern: 'Inhala {{inhale}} · mantén {{hold}} · exhala {{exhale}}',
    pauseHint: 'Toca el círculo para pausar',
    resumeHint: 'Toca el círculo para seguir',
  },
  nextQuote: 'Otra cita',
  feelingsTitle: '¿Qué estoy sintiendo?',
  nextEncouragement: 'Otro mensaje',
  helpNote:
    'Esta app no sustituye la ayuda profesional. Si estás en peligro, llama ahora a los servicios de emergencia locales.',
};
