import type { Translation } from '../types';

export const lock: Translation<'es'>['lock'] = {
  title: 'Bloqueo de la app',
  on: 'Activado',
  off: 'Desactivado',
  enterPin: 'Introduce tu PIN',
  enterCurrentPin: 'Introduce tu PIN actual',
  choosePin: 'Elige un PIN',
  choosePinHint: 'De {{min}} a {{max}} dígitos',
  repeatPin: 'Repítelo',
  repeatPinHint: 'Un PIN olvidado no se puede recuperar.',
  mismatch: 'Los PIN no coinciden. Empieza de nuevo.',
  wrongPin: 'PIN incorrecto',
  wrongPinWithAttempts_one: 'PIN incorrecto. Queda {{count}} intento antes de una pausa.',
  wrongPinWithAttempts_many: 'PIN incorrecto. Quedan {{count}} intentos antes de una pausa.',
  wrongPinWithAttempts_other: 'PIN incorrecto. Quedan {{count}} intentos antes de una pausa.',
  storageError: 'No se pudo. Quizá el teléfono esté lleno: libera espacio y reinténtalo.',
  digitCount: 'Dígitos introducidos: {{digitCount}}',
  deleteDigit: 'Borrar el último dígito',
  confirm: 'Confirmar',
  prompt: 'Desbloquea tu diario',
  unlockWith: {
    face: 'Desbloquear con el rostro',
    fingerprint: 'Desbloquear con la huella',
  },
  lockout: {
    title: 'Demasiados intentos',
    seconds: 'Reintenta en {{seconds}} s',
    minutes: 'Reintenta en {{minutes}} min {{seconds}} s',
  },
  forgot: {
    title: '¿Olvidaste tu PIN?',
    heading: 'El PIN no se puede recuperar',
    message:
      'La única forma de volver a entrar es borrar todo lo que hay en Pinkas: metas, días, reflexiones y libros guardados. No se puede deshacer. Si tienes una copia de seguridad, podrás restaurarla después.',
  },
  missing: {
    title: 'El bloqueo está desactivado',
    message:
      'Este teléfono ya no guarda tu PIN, algo que puede pasar al cambiar de teléfono. Puedes crear otro en Ajustes.',
  },
  unreadable: {
    title: 'Tu diario sigue bloqueado',
    message: 'El teléfono no dejó a Pinkas leer su almacenamiento seguro, así que ahora no se puede comprobar tu PIN.',
    retryFailed: 'Sigue sin funcionar. Prueba una vez más.',
    useFallback: 'Sigue sin funcionar. Puedes abrir el diario con el bloqueo del teléfono.',
    usePhoneLock: 'Usar el bloqueo del teléfono',
  },
  settings: {
    offTitle: 'Solo para tus ojos',
    offMessage: 'Con un PIN, Pinkas se bloquea al abrirse y tras un minuto en segundo plano.',
    onTitle: 'El bloqueo está activado',
    onMessage: 'Pinkas se bloquea al abrirse y tras un minuto en segundo plano, y se oculta en el selector de apps.',
    setPin: 'Crear un PIN',
    changePin: 'Cambiar el PIN',
    turnOff: 'Desactivar el bloqueo',
    pinSaved: 'Tu PIN se ha guardado.',
    turnedOff: 'El bloqueo está desactivado.',
    biometricHint: 'Tu PIN siempre funciona',
    biometricNotConfirmed:
      'El teléfono no confirmó que eres tú. Comprueba en los ajustes del sistema que Pinkas puede usar la biometría.',
    unreadable: 'No se pudo leer tu PIN en este teléfono. Elige uno nuevo.',
    warningTitle: 'Un PIN olvidado no se recupera',
    warningMessage: 'Solo podrías borrar todos los datos, así que guarda una copia reciente.',
    openBackup: 'Hacer una copia',
    notEncryption: 'El bloqueo impide que otros entren en la app. No cifra tu diario ni tus copias de seguridad.',
  },
};
