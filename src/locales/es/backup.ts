import type { Translation } from '../types';

export const backup: Translation<'es'>['backup'] = {
  title: 'Copia de seguridad',
  lastExport: {
    never: 'Aún no hay copia',
    today: 'Última exportación: hoy',
    daysAgo_one: 'Última exportación: ayer',
    daysAgo_many: 'Última exportación: hace {{count, number}} días',
    daysAgo_other: 'Última exportación: hace {{count, number}} días',
  },
  export: {
    title: 'Guarda una copia',
    message: 'Un solo archivo contiene tus metas, días, reflexiones, ajustes y libros guardados. Nunca incluye tu PIN.',
    notEncrypted: 'El archivo no está cifrado. Quien lo tenga puede leerlo, así que guárdalo en un lugar privado.',
    button: 'Exportar copia',
    failed: 'No se pudo crear la copia. Libera espacio e inténtalo de nuevo.',
    partial: 'Parte del diario no se pudo leer, y una copia no restaurará esa parte.',
  },
  books: {
    title: '¿Incluir los libros guardados?',
    large:
      'Con ellos el archivo ocupa unos {{megabytes, number}} MB y puede ser demasiado grande para enviarlo. Siempre podrás volver a descargarlos.',
    tooLargeTitle: 'Los libros guardados no caben',
    tooLarge:
      'Una copia admite hasta {{limit}} MB. Todo tu diario irá en el archivo, y podrás volver a descargar los libros.',
    include: 'Incluir los libros',
    omit: 'Sin los libros',
  },
  saved: {
    title: '¿Guardaste el archivo?',
    message: 'Pinkas no puede ver adónde fue. Confirma cuando esté en un lugar seguro, fuera de este teléfono.',
    unreadableBooks: 'Estos libros no se pudieron leer y no están en él: {{titles}}.',
    overLimit:
      'Supera los {{limit}} MB que esta versión puede importar, así que conserva también el diario en este teléfono.',
    yes: 'Sí, está guardado',
    no: 'Todavía no',
  },
  import: {
    title: 'Restaura una copia',
    message: 'Elige un archivo de copia. Verás qué contiene antes de que se reemplace nada en este teléfono.',
    button: 'Importar copia',
    restore: 'Restaurar una copia',
    confirmTitle: '¿Reemplazar tu diario?',
    confirmMessage: 'Todo lo que hay en este teléfono se reemplaza por la copia del {{date}}.',
    file: 'En el archivo',
    phone: 'En el teléfono',
    rows: {
      goalCount: 'Metas',
      dayCount: 'Días',
      totalPoints: 'Puntos',
      noteCount: 'Notas',
      bookCount: 'Libros',
    },
    replace: 'Reemplazar',
    done: 'Copia restaurada',
    failed: 'No se pudo restaurar la copia y nada cambió. Libera espacio e inténtalo de nuevo.',
  },
  invalid: {
    title: 'Archivo de copia no válido',
    unchanged: 'No cambió nada en este teléfono.',
    causes: {
      unreadable: 'No se pudo abrir el archivo. Si está en la nube, descárgalo primero.',
      tooLarge: 'El archivo supera los {{limit}} MB.',
      empty: 'El archivo está vacío.',
      notUtf8: 'El archivo no es texto UTF-8. Usa el original, no una copia comprimida o convertida.',
      notJson: 'El archivo está incompleto o no es JSON válido.',
      notBackup: 'Este archivo no es una copia de Pinkas.',
      newerVersion: 'Esta copia es de una versión más reciente de Pinkas. Actualiza la app primero.',
      invalidValue: 'Falta un valor en el archivo o no es válido.',
      duplicate: 'El mismo registro aparece dos veces en el archivo.',
      missingReference: 'Un registro remite a algo que no está en el archivo.',
      overLimit: 'El archivo contiene más de lo que admite un diario.',
    },
  },
  reminder: {
    title: '¿Hora de hacer una copia?',
    message: 'Tu diario solo está en este teléfono. Una copia lo protege si pierdes el teléfono.',
    button: 'Hacer copia',
  },
  erase: {
    title: 'Eliminar todos los datos',
    warningTitle: 'No se puede deshacer',
    warning:
      'Tus metas, días, reflexiones, logros, libros guardados, recordatorios y PIN se borran de este teléfono. Solo una copia de seguridad puede recuperar el diario.',
    exportFirst: 'Exportar antes una copia',
    word: 'ELIMINAR',
    prompt: 'Escribe «{{word}}» para confirmar',
    button: 'Eliminar todo',
    failed: 'No se pudo eliminar todo. Inténtalo de nuevo.',
  },
  recovery: {
    title: 'No se pudo leer parte de tu diario',
    message:
      'No se ha cambiado ni borrado nada. Prueba de nuevo. Si no funciona, exporta lo legible y restaura ese archivo o una copia anterior.',
    stillUnreadable: 'Sigue sin poder leerse.',
    export: 'Exportar lo legible',
    open: 'Abrir el resto del diario',
    newerTitle: 'Actualiza Pinkas',
    newerMessage:
      'Una versión más reciente guardó este diario. Está a salvo y sin cambios, y se abrirá cuando actualices la app.',
    recoveredGoal: 'Meta recuperada',
    recoveredCategory: 'Recuperada',
  },
};
