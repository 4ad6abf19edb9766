import type { Translation } from '../types';

export const onboarding: Translation<'es'>['onboarding'] = {
  tagline: 'Un balance sereno de cada día.',
  privacy: 'Sin cuenta. Tu diario se queda en este teléfono.',
  begin: 'Empezar',
  disclaimerTitle: 'Antes de empezar',
  acknowledge: 'Entendido',
  firstGoalTitle: 'Empieza por algo pequeño',
  firstGoalMessage: 'Añade un paquete o escribe tu propia meta. Podrás cambiarlo todo después.',
  ownGoal: 'Tu propia meta',
  skip: 'Omitir por ahora',
};
