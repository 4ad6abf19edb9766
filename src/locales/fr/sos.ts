import type { Translation } from '../types';

export const sos: Translation<'fr'>['sos'] = {
  title: 'Un moment difficile',
  button: 'SOS',
  breathing: {
    inhale: 'Inspirez',
    hold: 'Retenez',
    exhale: 'Expirez',
    paused: 'En pause',
    pattern: 'Inspirez {{inhale}} · retenez {{hold}} · expirez {{exhale}}',
    pauseHint: 'Touchez le cercle pour faire une pause',
    resumeHint: 'Touchez le cercle pour reprendre',
  },
  nextQuote: 'Une autre citation',
  feelingsTitle: 'Qu’est-ce que je ressens ?',
  nextEncouragement: 'Une autre pensée',
  helpNote:
    'Cette application ne remplace pas une aide professionnelle. En cas de danger, appelez tout de suite les services d’urgence locaux.',
};
