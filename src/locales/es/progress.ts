import type { Translation } from '../types';

export const progress: Translation<'es'>['progress'] = {
  title: 'Progreso',
  celebration: {
    single: 'Logro desbloqueado',
    several: 'Logros desbloqueados',
  },
  achievement: {
    'first-goal': {
      label: 'Primera meta',
      title: 'El primer paso',
      message: 'Tu primera meta ya está escrita. Todo camino empieza aquí.',
    },
    'streak-3': {
      label: '3 días',
      title: 'Echando raíces',
      message: 'Tres días seguidos. Lo que se hace tres veces empieza a afianzarse.',
    },
    'streak-7': {
      label: '7 días',
      title: 'Una semana entera',
      message: 'Siete días seguidos. Los pasos pequeños, dados a diario, hacen camino.',
    },
    'streak-30': {
      label: '30 días',
      title: 'Un mes entero',
      message: 'Treinta días seguidos. El hábito se vuelve una segunda naturaleza.',
    },
    'points-1000': {
      label: '1000 puntos',
      title: 'Moneda a moneda',
      message: 'Mil puntos. Cada pequeña moneda se suma a una gran cuenta.',
    },
    'first-focus': {
      label: 'Enfoque pleno',
      title: 'Un mes de enfoque',
      message: 'Veinte días dedicados a un área. Así se forma el carácter.',
    },
    'streak-100': {
      label: '100 días',
      title: 'Una llama constante',
      message: 'Cien días seguidos. El fuego que se cuida a diario no se apaga.',
    },
    'points-10000': {
      label: '10.000 puntos',
      title: 'Un tesoro',
      message: 'Diez mil puntos, reunidos acción tras acción.',
    },
  },
  history: 'Historial',
  currentStreak: 'Racha actual',
  bestStreak: 'Mejor racha',
  totalPoints: 'Puntos totales',
  empty: {
    title: 'Tu camino empieza aquí',
    message: 'Cuando marques tu primera meta, tu racha y tus puntos empezarán a crecer en esta página.',
    openToday: 'Ver las metas de hoy',
  },
  chart: {
    title: 'Últimos 30 días',
    label: 'Puntos por día',
    unit_one: 'punto',
    unit_many: 'puntos',
    unit_other: 'puntos',
    more: '{{pointsLabel}}, {{difference, number}} más que en los 30 días anteriores',
    fewer: '{{pointsLabel}}, {{difference, number}} menos que en los 30 días anteriores',
    same: '{{pointsLabel}}, igual que en los 30 días anteriores',
    previousDay: 'Día anterior',
    nextDay: 'Día siguiente',
    quietTitle: 'Qué bueno verte de nuevo',
    quietMessage: 'Con una meta hoy, el gráfico vuelve a empezar.',
  },
  achievements: 'Logros',
  unlockedCount: '{{unlockedCount}} de {{totalCount}}',
  unlockedOn: 'Desbloqueado el {{date}}',
  lockedAt: '{{value, number}} de {{target, number}} hasta ahora',
  condition: {
    goals: 'Añade tu primera meta.',
    streak_one: 'Cumple al menos una meta al día, {{count}} días seguidos.',
    streak_many: 'Cumple al menos una meta al día, {{count}} días seguidos.',
    streak_other: 'Cumple al menos una meta al día, {{count}} días seguidos.',
    points: 'Reúne {{count, number}} puntos en total.',
    focusDays: 'Cumple una meta de tu enfoque del mes en {{count}} días de un mismo mes.',
  },
  byCategory: 'Puntos por categoría',
  byCategoryHint: 'Últimos 30 días. Abre una categoría para ver sus metas.',
};
