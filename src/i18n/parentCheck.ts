import { catalogue } from './catalogue';

export const parentCheckStrings = catalogue(
  {
    title: 'Parent Check',
    instruction: 'Grown-ups: solve this to go on.',
    wrong: 'That was not it. Here is a new one.',
    locked: (seconds: number) => `Too many tries. Wait ${seconds} s.`,
    erase: 'Erase',
    submit: 'Check',
    pinPrompt: 'Now enter the parent PIN.',
    wrongPin: 'That is not the PIN. Try again.',
    digitsEntered: (count: number, total: number) => `${count} of ${total} digits entered`,
    forgotPin: 'Forgot PIN',
    resetTitle: 'Clear the PIN in 24 hours?',
    resetDetail:
      'No progress is lost, and children can keep practicing. Entering the right PIN before then cancels this.',
    confirmReset: 'Start the wait',
    resetPending: (hours: number) =>
      `“Forgot PIN” was chosen, so it will be cleared in ${hours} h. The right PIN cancels this.`,
    pinNotSaved: 'That could not be saved',
    pinNotSavedDetail: 'Nothing about the PIN has changed. Please try again.',
  },
  {
    title: 'Solo para adultos',
    instruction: 'Resuelve esto para continuar.',
    wrong: 'No es correcto. Aquí tienes otra.',
    locked: (seconds) => `Demasiados intentos. Espera ${seconds} s.`,
    erase: 'Borrar',
    submit: 'Comprobar',
    pinPrompt: 'Ahora ingresa el PIN de padres.',
    wrongPin: 'Ese no es el PIN. Intenta otra vez.',
    digitsEntered: (count, total) => `${count} de ${total} dígitos ingresados`,
    forgotPin: 'Olvidé el PIN',
    resetTitle: '¿Borrar el PIN en 24 horas?',
    resetDetail:
      'No se pierde el progreso y los niños pueden seguir practicando. Si ingresas antes el PIN correcto, se cancela.',
    confirmReset: 'Iniciar la espera',
    resetPending: (hours) =>
      `Se eligió “Olvidé el PIN”, así que se borrará en ${hours} h. El PIN correcto lo cancela.`,
    pinNotSaved: 'No se pudo guardar',
    pinNotSavedDetail: 'No hubo ningún cambio en el PIN. Vuelve a intentarlo.',
  }
);
