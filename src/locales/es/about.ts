import type { Translation } from '../types';

export const about: Translation<'es'>['about'] = {
  title: 'Acerca de Pinkas',
  subtitle: 'Diario de metas espirituales',
  version: 'Versión {{version}}',
  nameOrigin:
    'Un pinkas es un libro de cuentas. Rabí Akiva describe uno siempre abierto, donde cada acto cuenta. Este es para tu propio balance.',
  privacy: 'Privacidad',
  credits: 'Créditos',
  topics: {
    storage: {
      title: 'Tu diario se queda en este teléfono',
      message: 'No hay cuenta, servidor, publicidad ni analítica. No se recoge nada sobre ti.',
    },
    network: {
      title: 'Solo la Biblioteca se conecta',
      message:
        'Pide a Sefaria los textos que abres. Como cualquier sitio web, Sefaria ve esa solicitud y tu dirección IP, nunca tu diario.',
    },
    sharing: {
      title: 'Tú decides qué sale',
      message:
        'Una tarjeta o una copia de seguridad solo sale del teléfono cuando la compartes. Las copias no están cifradas.',
    },
    lock: {
      title: 'El bloqueo es de pantalla',
      message: 'Impide que otros entren en la app, pero no cifra el diario. Protege también tu teléfono con un código.',
    },
    library: {
      title: 'Textos de la Biblioteca',
      message: 'Proceden de Sefaria (sefaria.org), que no está afiliada a Pinkas.',
    },
    quotes: {
      title: 'Citas',
      message: 'El hebreo es de dominio público y se obtuvo de Sefaria. Las traducciones se hicieron para Pinkas.',
    },
    calendar: {
      title: 'Calendario hebreo',
      message: 'Hebcal calcula las fechas y festividades en este teléfono, bajo la licencia GPL-2.0.',
    },
    fonts: {
      title: 'Fuentes e iconos',
      message:
        'Las fuentes son Figtree, Frank Ruhl Libre, Fraunces, Lora, Noto Serif Hebrew y Rubik. Los iconos son de Ionicons.',
    },
  },
  licenses: {
    title: 'Licencias',
    message:
      'Pinkas se apoya en código abierto, gracias a sus autores. Toca un nombre para leer su licencia, en inglés.',
    libraries: 'Bibliotecas de código',
  },
};
