import type { Translation } from '../types';

export const focus: Translation<'fr'>['focus'] = {
  title: 'Priorité du mois',
  badge: 'Priorité',
  cardTitle: 'Priorité pour {{month}} : {{category}}',
  invitation: 'Choisissez une priorité pour {{month}}',
  tagline: 'Un domaine, pendant un mois',
  explanation:
    'Travaillez un domaine, pas à pas. Un jour compte dès qu’un de ses objectifs est accompli, et {{target}} jours suffisent pour tenir la priorité.',
  categoryDeleted:
    '« {{name}} » a été supprimée. Choisissez un autre domaine : les jours déjà accomplis ce mois-ci y compteront.',
  daysSoFar_one: '{{doneCount}} sur {{count}} jour écoulé',
  daysSoFar_many: '{{doneCount}} sur {{count}} jours écoulés',
  daysSoFar_other: '{{doneCount}} sur {{count}} jours écoulés',
  daysDone_one: '{{doneCount}} sur {{count}} jour',
  daysDone_many: '{{doneCount}} sur {{count}} jours',
  daysDone_other: '{{doneCount}} sur {{count}} jours',
  doneDay: '{{date}}, accompli',
  quotedNote: '« {{note}} »',
  change: 'Modifier',
  completed: 'Priorité tenue',
  freshStart: 'Nouveau mois, nouveau départ',
  pastMonths: 'Mois précédents',
  target: {
    missing_one: 'Encore {{count}} jour pour tenir la priorité du mois',
    missing_many: 'Encore {{count}} jours pour tenir la priorité du mois',
    missing_other: 'Encore {{count}} jours pour tenir la priorité du mois',
    complete: 'La priorité du mois est tenue. ’Hazak !',
    unreachable: 'Chaque jour ajouté ce mois-ci est un pas en soi',
  },
  form: {
    area: 'Domaine',
    categoryRequired: 'Choisissez un domaine',
    note: 'Note (facultative)',
    notePlaceholder: 'Que voulez-vous garder à l’esprit ce mois-ci ?',
    save: 'Enregistrer',
  },
  goals: {
    title: 'Pas à pas',
    inactive: 'Inactif',
    notStarted: 'Prêt pour son premier jour',
    emptyTitle: 'Choisissez un premier pas',
    emptyMessage: 'Ce domaine n’a pas encore d’objectif. Un petit objectif suffit.',
  },
  review: {
    title: '{{month}} : bilan de tous les objectifs',
    steadiest: 'Le plus régulier',
    needsCare: 'Mérite un peu d’attention',
  },
};
