import type { Translation } from '../types';

export const share: Translation<'es'>['share'] = {
  title: 'Compartir',
  action: 'Compartir',
  previewNote: 'Solo se comparte esta imagen, y tú eliges con quién.',
  showTitles: 'Mostrar mis metas',
  showTitlesHint: 'Lo que cumpliste, con nombre y categoría',
  failedTitle: 'No se pudo compartir la imagen',
  failedMessage: 'Toca Compartir para intentarlo de nuevo.',
  day: {
    empty: 'Una página nueva',
    partial: 'Paso a paso',
    complete: 'Un día pleno',
    points_one: 'punto',
    points_many: 'puntos',
    points_other: 'puntos',
    moreGoals_one: 'y {{count}} meta más',
    moreGoals_many: 'y {{count}} metas más',
    moreGoals_other: 'y {{count}} metas más',
  },
};
