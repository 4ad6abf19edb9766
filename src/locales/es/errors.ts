import type { Translation } from '../types';

export const errors: Translation<'es'>['errors'] = {
  outsideEditWindow: 'Solo se pueden corregir los últimos 3 días',
  goalLimit: 'El diario admite hasta {{goalLimit}} metas. Elimina una para hacer sitio.',
  categoryLimit: 'El diario admite hasta {{categoryLimit}} categorías. Elimina una para hacer sitio.',
  categoryNotEmpty: 'Primero mueve sus metas a otra categoría.',
  invalidValue: 'No se pudo guardar. Revisa lo que escribiste.',
  notFound: 'Ese elemento se ha eliminado.',
  saveFailed: 'Tus últimos cambios no se guardaron. Puede que el teléfono esté lleno.',
  crashTitle: 'Algo salió mal',
  crashMessage: 'No se pudo mostrar esta pantalla. Tu diario sigue en este teléfono.',
};
