import type { Translation } from '../types';

export const backup: Translation<'fr'>['backup'] = {
  title: 'Sauvegarde',
  lastExport: {
    never: 'Pas encore de sauvegarde',
    today: 'Dernier export aujourd’hui',
    daysAgo_one: 'Dernier export hier',
    daysAgo_many: 'Dernier export il y a {{count, number}} jours',
    daysAgo_other: 'Dernier export il y a {{count, number}} jours',
  },
  export: {
    title: 'Gardez une copie',
    message:
      'Un seul fichier contient vos objectifs, jours, réflexions, réglages et livres enregistrés. Votre code n’y figure jamais.',
    notEncrypted: 'Le fichier n’est pas chiffré. Quiconque le détient peut le lire : gardez-le en lieu sûr.',
    button: 'Exporter la sauvegarde',
    failed: 'La sauvegarde n’a pas pu être écrite. Libérez de l’espace et réessayez.',
    partial: 'Une partie du journal est illisible, et une sauvegarde ne la restaurera pas.',
  },
  books: {
    title: 'Inclure les livres enregistrés ?',
    large:
      'Avec eux, le fichier pèse environ {{megabytes, number}} Mo, parfois trop pour être envoyé. Vous pourrez toujours les retélécharger.',
    tooLargeTitle: 'Les livres sont trop lourds',
    tooLarge:
      'Une sauvegarde contient jusqu’à {{limit}} Mo. Tout votre journal y sera, et vous pourrez retélécharger les livres.',
    include: 'Inclure les livres',
    omit: 'Sans les livres',
  },
  saved: {
    title: 'Avez-vous enregistré le fichier ?',
    message: 'Pinkas ne voit pas où il est allé. Confirmez quand il est en lieu sûr, hors de ce téléphone.',
    unreadableBooks: 'Ces livres étaient illisibles et n’y figurent pas : {{titles}}.',
    overLimit:
      'Il dépasse les {{limit}} Mo que cette version peut importer : gardez aussi le journal sur ce téléphone.',
    yes: 'Oui, c’est fait',
    no: 'Pas encore',
  },
  import: {
    title: 'Restaurez une copie',
    message:
      'Choisissez un fichier de sauvegarde. Vous verrez son contenu avant que rien ne soit remplacé sur ce téléphone.',
    button: 'Importer une sauvegarde',
    restore: 'Restaurer une sauvegarde',
    confirmTitle: 'Remplacer votre journal ?',
    confirmMessage: 'Tout ce qui est sur ce téléphone sera remplacé par la sauvegarde du {{date}}.',
    file: 'Dans le fichier',
    phone: 'Sur le téléphone',
    rows: {
      goalCount: 'Objectifs',
      dayCount: 'Jours',
      totalPoints: 'Points',
      noteCount: 'Notes',
      bookCount: 'Livres',
    },
    replace: 'Remplacer',
    done: 'Sauvegarde restaurée',
    failed: 'La restauration a échoué et rien n’a changé. Libérez de l’espace et réessayez.',
  },
  invalid: {
    title: 'Fichier de sauvegarde non valide',
    unchanged: 'Rien n’a changé sur ce téléphone.',
    causes: {
      unreadable: 'Le fichier n’a pas pu être ouvert. S’il est dans le cloud, téléchargez-le d’abord.',
      tooLarge: 'Le fichier dépasse {{limit}} Mo.',
      empty: 'Le fichier est vide.',
      notUtf8: 'Le fichier n’est pas du texte UTF-8. Utilisez l’original, pas une copie compressée ou convertie.',
      notJson: 'Le fichier est tronqué ou n’est pas du JSON valide.',
      notBackup: 'Ce fichier n’est pas une sauvegarde Pinkas.',
      newerVersion: 'Cette sauvegarde vient d’une version plus récente de Pinkas. Mettez d’abord l’application à jour.',
      invalidValue: 'Une valeur du fichier est absente ou non autorisée.',
      duplicate: 'Le même élément figure deux fois dans le fichier.',
      missingReference: 'Un élément renvoie à quelque chose qui n’est pas dans le fichier.',
      overLimit: 'Le fichier dépasse la capacité d’un journal.',
    },
  },
  reminder: {
    title: 'Et si vous sauvegardiez ?',
    message: 'Votre journal n’est que sur ce téléphone. Une copie le protège en cas de perte.',
    button: 'Sauvegarder',
  },
  erase: {
    title: 'Supprimer toutes les données',
    warningTitle: 'C’est irréversible',
    warning:
      'Vos objectifs, jours, réflexions, succès, livres enregistrés, rappels et code sont effacés de ce téléphone. Seule une sauvegarde peut restaurer le journal.',
    exportFirst: 'Exporter d’abord une sauvegarde',
    word: 'SUPPRIMER',
    prompt: 'Tapez « {{word}} » pour confirmer',
    button: 'Tout supprimer',
    failed: 'Tout n’a pas pu être supprimé. Réessayez.',
  },
  recovery: {
    title: 'Une partie du journal est illisible',
    message:
      'Rien n’a été modifié ni effacé. Réessayez d’abord. Sinon, exportez ce qui est lisible, puis restaurez ce fichier ou une sauvegarde antérieure.',
    stillUnreadable: 'C’est toujours illisible.',
    export: 'Exporter ce qui est lisible',
    open: 'Ouvrir le reste du journal',
    newerTitle: 'Mettez Pinkas à jour',
    newerMessage:
      'Une version plus récente a enregistré ce journal. Il est intact et s’ouvrira une fois l’application mise à jour.',
    recoveredGoal: 'Objectif récupéré',
    recoveredCategory: 'Récupérée',
  },
};
