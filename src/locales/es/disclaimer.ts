import type { Translation } from '../types';

export const disclaimer: Translation<'es'>['disclaimer'] = {
  title: 'Aviso importante',
  personal: {
    title: 'Una herramienta personal',
    message: 'Los puntos y las rachas están para animarte. No miden una mitzvá ni a una persona.',
  },
  advice: {
    title: 'No es una fuente de consejo',
    message:
      'Pinkas no da consejo halájico, rabínico, médico ni terapéutico. Para eso, acude a un rabino o a un profesional cualificado.',
  },
  privacy: {
    title: 'Solo tuyo',
    message:
      'Tu diario se guarda solo en este teléfono. Exporta una copia de vez en cuando, porque nadie más tiene una.',
  },
};
