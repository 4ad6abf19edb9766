import type { Translation } from '../types';

export const about: Translation<'fr'>['about'] = {
  title: 'À propos de Pinkas',
  subtitle: 'Journal d’objectifs spirituels',
  version: 'Version {{version}}',
  nameOrigin:
    'Un pinkas est un registre. Rabbi Akiva en décrit un toujours ouvert, où chaque acte compte. Celui-ci sert à votre propre bilan.',
  privacy: 'Confidentialité',
  credits: 'Crédits',
  topics: {
    storage: {
      title: 'Votre journal reste sur ce téléphone',
      message: 'Ni compte, ni serveur, ni publicité, ni mesure d’audience. Rien n’est collecté à votre sujet.',
    },
    network: {
      title: 'Seule la Bibliothèque se connecte',
      message:
        'Elle demande à Sefaria les textes que vous ouvrez. Comme tout site, Sefaria voit cette requête et votre adresse IP, jamais votre journal.',
    },
    sharing: {
      title: 'Vous décidez de ce qui sort',
      message:
        'Une carte ou une sauvegarde ne quitte le téléphone que si vous la partagez. Les sauvegardes ne sont pas chiffrées.',
    },
    lock: {
      title: 'Le verrouillage protège l’écran',
      message:
        'Il empêche les autres d’ouvrir l’application, mais ne chiffre pas le journal. Protégez aussi votre téléphone par un code.',
    },
    library: {
      title: 'Textes de la Bibliothèque',
      message: 'Ils proviennent de Sefaria (sefaria.org), qui n’est pas affilié à Pinkas.',
    },
    quotes: {
      title: 'Citations',
      message:
        'L’hébreu est dans le domaine public et provient de Sefaria. Les traductions ont été faites pour Pinkas.',
    },
    calendar: {
      title: 'Calendrier hébraïque',
      message: 'Hebcal calcule les dates et les fêtes sur ce téléphone, sous licence GPL-2.0.',
    },
    fonts: {
      title: 'Polices et icônes',
      message:
        'Les polices sont Figtree, Frank Ruhl Libre, Fraunces, Lora, Noto Serif Hebrew et Rubik. Les icônes sont celles d’Ionicons.',
    },
  },
  licenses: {
    title: 'Licences',
    message:
      'Pinkas repose sur des logiciels libres, merci à leurs auteurs. Touchez un nom pour lire sa licence, en anglais.',
    libraries: 'Bibliothèques logicielles',
  },
};
