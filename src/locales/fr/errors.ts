import type { Translation } from '../types';

export const errors: Translation<'fr'>['errors'] = {
  outsideEditWindow: 'Seuls les 3 derniers jours peuvent être corrigés',
  goalLimit: 'Le journal contient jusqu’à {{goalLimit}} objectifs. Supprimez-en un pour faire de la place.',
  categoryLimit: 'Le journal contient jusqu’à {{categoryLimit}} catégories. Supprimez-en une pour faire de la place.',
  categoryNotEmpty: 'Déplacez d’abord ses objectifs dans une autre catégorie.',
  invalidValue: 'Enregistrement impossible. Vérifiez votre saisie.',
  notFound: 'Cet élément a été supprimé.',
  saveFailed: 'Vos dernières modifications ne sont pas enregistrées. Le téléphone est peut-être plein.',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Cet écran n’a pas pu s’afficher. Votre journal est toujours sur ce téléphone.',
};
