import type { Translation } from '../types';

export const lock: Translation<'fr'>['lock'] = {
  title: 'Verrouillage',
  on: 'Activé',
  off: 'Désactivé',
  enterPin: 'Saisissez votre code',
  enterCurrentPin: 'Saisissez le code actuel',
  choosePin: 'Choisissez un code',
  choosePinHint: 'De {{min}} à {{max}} chiffres',
  repeatPin: 'Saisissez-le à nouveau',
  repeatPinHint: 'Un code oublié est irrécupérable.',
  mismatch: 'Les codes diffèrent. Recommencez.',
  wrongPin: 'Code incorrect',
  wrongPinWithAttempts_one: 'Code incorrect. Encore {{count}} essai avant une pause.',
  wrongPinWithAttempts_many: 'Code incorrect. Encore {{count}} essais avant une pause.',
  wrongPinWithAttempts_other: 'Code incorrect. Encore {{count}} essais avant une pause.',
  storageError: 'Échec. Le téléphone est peut-être plein : libérez de l’espace et réessayez.',
  digitCount: 'Chiffres saisis : {{digitCount}}',
  deleteDigit: 'Effacer le dernier chiffre',
  confirm: 'Valider',
  prompt: 'Déverrouillez votre journal',
  unlockWith: {
    face: 'Déverrouiller avec le visage',
    fingerprint: 'Déverrouiller avec l’empreinte',
  },
  lockout: {
    title: 'Trop d’essais',
    seconds: 'Réessayez dans {{seconds}} s',
    minutes: 'Réessayez dans {{minutes}} min {{seconds}} s',
  },
  forgot: {
    title: 'Code oublié ?',
    heading: 'Le code est irrécupérable',
    message:
      'Le seul moyen d’y accéder de nouveau est de tout supprimer dans Pinkas : objectifs, jours, réflexions et livres enregistrés. C’est irréversible. Si vous avez une sauvegarde, vous pourrez la restaurer ensuite.',
  },
  missing: {
    title: 'Le verrouillage est désactivé',
    message:
      'Ce téléphone n’a plus votre code, ce qui peut arriver après un changement de téléphone. Vous pouvez en choisir un nouveau dans les réglages.',
  },
  unreadable: {
    title: 'Votre journal reste verrouillé',
    message:
      'Le téléphone n’a pas laissé Pinkas lire son stockage sécurisé. Votre code ne peut pas être vérifié pour l’instant.',
    retryFailed: 'Toujours pas. Essayez encore une fois.',
    useFallback: 'Toujours pas. Le verrouillage du téléphone peut ouvrir le journal.',
    usePhoneLock: 'Utiliser le code du téléphone',
  },
  settings: {
    offTitle: 'Rien que pour vous',
    offMessage: 'Avec un code, Pinkas se verrouille au démarrage et après une minute en arrière-plan.',
    onTitle: 'Le verrouillage est activé',
    onMessage:
      'Pinkas se verrouille au démarrage et après une minute en arrière-plan, et reste masqué dans le sélecteur d’apps.',
    setPin: 'Définir un code',
    changePin: 'Modifier le code',
    turnOff: 'Désactiver le verrouillage',
    pinSaved: 'Votre code est enregistré.',
    turnedOff: 'Le verrouillage est désactivé.',
    biometricHint: 'Votre code reste valable',
    biometricNotConfirmed:
      'Le téléphone n’a pas confirmé votre identité. Vérifiez dans les réglages système que Pinkas peut utiliser la biométrie.',
    unreadable: 'Votre code n’a pas pu être lu. Choisissez-en un nouveau.',
    warningTitle: 'Un code oublié est irrécupérable',
    warningMessage: 'Il ne resterait qu’à tout supprimer : gardez une sauvegarde récente.',
    openBackup: 'Sauvegarder',
    notEncryption:
      'Le verrouillage empêche les autres d’ouvrir l’application. Il ne chiffre ni votre journal ni vos sauvegardes.',
  },
};
