import { catalogue } from './catalogue';

export const troubleStrings = catalogue(
  {
    retry: 'Retry',
    faults: {
      bank: {
        title: 'The questions could not be loaded',
        detail: 'Your saved progress is safe. If Retry does not help, update Ponderoo.',
      },
      unavailable: {
        title: 'Saved progress could not be opened',
        detail: 'Nothing was erased. Check that this device has free space, then tap Retry.',
      },
      newer: {
        title: 'Ponderoo needs an update',
        detail: 'A newer version saved this progress. Nothing was erased. Update, then tap Retry.',
      },
      damaged: {
        title: 'Saved progress is damaged',
        detail: 'Tap Retry. If that does not help, a parent can start afresh.',
      },
      unexpected: {
        title: 'Something went wrong',
        detail: 'Your saved progress is safe. Tap Retry to carry on.',
      },
    },
    startAfresh: 'Start afresh',
    afreshTitle: 'Start afresh?',
    afreshDetail:
      'Ponderoo will open with no learners, history or PIN. The damaged file stays on this device.',
    notSavedTitle: 'That was not saved',
    notSavedDetail: 'This device may be out of space. Free some up, then try again.',
    tryAgain: 'Try again',
    notNow: 'Not now',
  },
  {
    retry: 'Reintentar',
    faults: {
      bank: {
        title: 'No se pudieron cargar las preguntas',
        detail: 'Tu progreso está a salvo. Si Reintentar no funciona, actualiza Ponderoo.',
      },
      unavailable: {
        title: 'No se pudo abrir el progreso guardado',
        detail: 'No se borró nada. Revisa que el dispositivo tenga espacio y toca Reintentar.',
      },
      newer: {
        title: 'Hay que actualizar Ponderoo',
        detail:
          'Una versión más nueva guardó este progreso. No se borró nada. Actualiza y toca Reintentar.',
      },
      damaged: {
        title: 'El progreso guardado está dañado',
        detail: 'Toca Reintentar. Si no funciona, un adulto puede empezar de cero.',
      },
      unexpected: {
        title: 'Algo salió mal',
        detail: 'Tu progreso está a salvo. Toca Reintentar para seguir.',
      },
    },
    startAfresh: 'Empezar de cero',
    afreshTitle: '¿Empezar de cero?',
    afreshDetail:
      'Ponderoo se abrirá sin estudiantes, historial ni PIN. El archivo dañado se queda en este dispositivo.',
    notSavedTitle: 'No se pudo guardar',
    notSavedDetail: 'Puede que el dispositivo no tenga espacio. Libera un poco e intenta de nuevo.',
    tryAgain: 'Intentar de nuevo',
    notNow: 'Ahora no',
  }
);
