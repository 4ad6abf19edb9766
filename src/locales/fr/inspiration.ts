import type { Translation } from '../types';

export const inspiration: Translation<'fr'>['inspiration'] = {
  title: 'Inspiration du jour',
  share: 'Partager la citation',
  openHint: 'Ouvre la citation',
  earlierDays: 'Les jours précédents',
};
