import type { Translation } from '../types';

export const today: Translation<'es'>['today'] = {
  greeting: {
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas tardes',
    night: 'Buenas noches',
  },
  pointsToday: 'hoy',
  pointsThatDay: 'ese día',
  pointsInTotal: 'en total',
  streak_one: 'día seguido',
  streak_many: 'días seguidos',
  streak_other: 'días seguidos',
  shortPoints: '{{points, number}} pts',
  encouragement: {
    start: 'Página nueva. Empieza por una.',
    remaining_one: 'Una más. Ya casi está.',
    remaining_many: '{{count}} más. Paso a paso.',
    remaining_other: '{{count}} más. Paso a paso.',
    complete: 'Un día pleno. ¡Jazak uvaruj!',
  },
  addGoal: 'Añadir meta',
  browseLibrary: 'Ver el catálogo',
  editGoal: 'Editar meta',
  removedGoal: '{{title}} (eliminada)',
  empty: {
    title: 'Aún no hay metas',
    message: 'Elige algo pequeño que puedas hacer hoy. Puedes cambiarlo cuando quieras.',
  },
  unscheduled: {
    title: 'Nada previsto',
    message: 'Ninguna de tus metas cae en este día.',
  },
  draft: {
    title: 'Hay una meta sin guardar',
    resume: 'Seguir editando',
  },
  pastDay: {
    title: 'Estás corrigiendo un día pasado',
    backToToday: 'Volver a hoy',
    next: 'Siguiente: {{day}}',
  },
  beforeGoals: {
    title: 'Antes de tus metas',
    message: 'Añadiste tus metas después de este día. Si ya las cumplías, haz que empiecen aquí.',
    laterCount_one: '{{count}} meta se añadió después de este día.',
    laterCount_many: '{{count}} metas se añadieron después de este día.',
    laterCount_other: '{{count}} metas se añadieron después de este día.',
    start: 'Empezar desde este día',
  },
  strip: 'Días que puedes corregir',
  shareDay: 'Compartir el día',
  inactive: {
    title: 'Todas tus metas están en pausa',
    message: 'Reactiva una cuando quieras.',
    open: 'Ver las metas inactivas',
  },
};
