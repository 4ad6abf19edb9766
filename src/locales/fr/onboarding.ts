import type { Translation } from '../types';

export const onboarding: Translation<'fr'>['onboarding'] = {
  tagline: 'Un bilan paisible de chaque jour.',
  privacy: 'Sans compte. Votre journal reste sur ce téléphone.',
  begin: 'Commencer',
  disclaimerTitle: 'Avant de commencer',
  acknowledge: 'J’ai compris',
  firstGoalTitle: 'Commencez par un petit pas',
  firstGoalMessage: 'Ajoutez un ensemble tout prêt ou écrivez votre objectif. Tout reste modifiable.',
  ownGoal: 'Votre propre objectif',
  skip: 'Passer pour l’instant',
};
