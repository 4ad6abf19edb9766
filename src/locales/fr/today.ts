import type { Translation } from '../types';

export const today: Translation<'fr'>['today'] = {
  greeting: {
    morning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
    night: 'Bonsoir',
  },
  pointsToday: 'aujourd’hui',
  pointsThatDay: 'ce jour-là',
  pointsInTotal: 'au total',
  streak_one: 'jour de suite',
  streak_many: 'jours de suite',
  streak_other: 'jours de suite',
  shortPoints: '{{points, number}} pts',
  encouragement: {
    start: 'Nouvelle page. Un pas suffit.',
    remaining_one: 'Plus qu’un. Vous y êtes presque.',
    remaining_many: 'Encore {{count}}. Un pas à la fois.',
    remaining_other: 'Encore {{count}}. Un pas à la fois.',
    complete: 'Journée accomplie. ’Hazak !',
  },
  addGoal: 'Ajouter un objectif',
  browseLibrary: 'Voir le catalogue',
  editGoal: 'Modifier l’objectif',
  removedGoal: '{{title}} (supprimé)',
  empty: {
    title: 'Pas encore d’objectif',
    message: 'Choisissez une petite chose à faire aujourd’hui. Vous pourrez la changer à tout moment.',
  },
  unscheduled: {
    title: 'Rien de prévu',
    message: 'Aucun de vos objectifs ne tombe ce jour-là.',
  },
  draft: {
    title: 'Un objectif reste à enregistrer',
    resume: 'Reprendre',
  },
  pastDay: {
    title: 'Vous corrigez un jour passé',
    backToToday: 'Revenir à aujourd’hui',
    next: 'Suivant : {{day}}',
  },
  beforeGoals: {
    title: 'Avant vos objectifs',
    message: 'Vos objectifs ont été ajoutés après ce jour. Si vous les teniez déjà, faites-les commencer ici.',
    laterCount_one: '{{count}} objectif a été ajouté après ce jour.',
    laterCount_many: '{{count}} objectifs ont été ajoutés après ce jour.',
    laterCount_other: '{{count}} objectifs ont été ajoutés après ce jour.',
    start: 'Commencer ce jour-là',
  },
  strip: 'Jours modifiables',
  shareDay: 'Partager la journée',
  inactive: {
    title: 'Tous vos objectifs sont en pause',
    message: 'Réactivez-en un quand vous le souhaitez.',
    open: 'Voir les objectifs inactifs',
  },
};
