import type { Translation } from '../types';

export const progress: Translation<'fr'>['progress'] = {
  title: 'Progrès',
  celebration: {
    single: 'Succès débloqué',
    several: 'Succès débloqués',
  },
  achievement: {
    'first-goal': {
      label: 'Premier objectif',
      title: 'Le premier pas',
      message: 'Votre premier objectif est inscrit. Tout chemin commence ici.',
    },
    'streak-3': {
      label: '3 jours',
      title: 'Premières racines',
      message: 'Trois jours de suite. Ce que l’on fait trois fois commence à tenir.',
    },
    'streak-7': {
      label: '7 jours',
      title: 'Une semaine entière',
      message: 'Sept jours de suite. Les petits pas de chaque jour tracent un chemin.',
    },
    'streak-30': {
      label: '30 jours',
      title: 'Un mois entier',
      message: 'Trente jours de suite. L’habitude devient une seconde nature.',
    },
    'points-1000': {
      label: '1 000 points',
      title: 'Pièce après pièce',
      message: 'Mille points. Chaque petite pièce s’ajoute à une grande somme.',
    },
    'first-focus': {
      label: 'Priorité tenue',
      title: 'Un mois, une priorité',
      message: 'Vingt jours consacrés à un seul domaine. Ainsi se forge le caractère.',
    },
    'streak-100': {
      label: '100 jours',
      title: 'Une flamme constante',
      message: 'Cent jours de suite. Un feu entretenu chaque jour ne s’éteint pas.',
    },
    'points-10000': {
      label: '10 000 points',
      title: 'Un trésor',
      message: 'Dix mille points, réunis geste après geste.',
    },
  },
  history: 'Historique',
  currentStreak: 'Série',
  bestStreak: 'Record',
  totalPoints: 'Points',
  empty: {
    title: 'Votre chemin commence ici',
    message: 'Cochez votre premier objectif : votre série et vos points grandiront sur cette page.',
    openToday: 'Voir les objectifs du jour',
  },
  chart: {
    title: '30 derniers jours',
    label: 'Points par jour',
    unit_one: 'point',
    unit_many: 'points',
    unit_other: 'points',
    more: '{{pointsLabel}}, {{difference, number}} de plus que les 30 jours précédents',
    fewer: '{{pointsLabel}}, {{difference, number}} de moins que les 30 jours précédents',
    same: '{{pointsLabel}}, autant que les 30 jours précédents',
    previousDay: 'Jour précédent',
    nextDay: 'Jour suivant',
    quietTitle: 'Vous revoilà',
    quietMessage: 'Un objectif aujourd’hui, et le graphique repart.',
  },
  achievements: 'Succès',
  unlockedCount: '{{unlockedCount}} sur {{totalCount}}',
  unlockedOn: 'Débloqué le {{date}}',
  lockedAt: '{{value, number}} sur {{target, number}} pour l’instant',
  condition: {
    goals: 'Ajoutez votre premier objectif.',
    streak_one: 'Accomplissez au moins un objectif par jour, {{count}} jours de suite.',
    streak_many: 'Accomplissez au moins un objectif par jour, {{count}} jours de suite.',
    streak_other: 'Accomplissez au moins un objectif par jour, {{count}} jours de suite.',
    points: 'Réunissez {{count, number}} points au total.',
    focusDays: 'Accomplissez un objectif de votre priorité {{count}} jours dans un même mois.',
  },
  byCategory: 'Points par catégorie',
  byCategoryHint: 'Sur 30 jours. Ouvrez une catégorie pour voir ses objectifs.',
};
