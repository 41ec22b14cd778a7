import { catalogue } from './catalogue';

export const parentCheckStrings = catalogue(
  {
    title: 'Parent Check',
    instruction: 'Grown-ups: solve this to go on.',
    wrong: 'That was not it. Here is a new one.',
    locked: (seconds: number) => `Too many tries. Wait ${seconds} s.`,
    erase: 'Erase',
    submit: 'Check',
    askPin: 'Now enter the parent PIN.',
    wrongPin: 'That is not the PIN. Try again.',
    digitsEntered: (count: number, total: number) => `${count} of ${total} digits entered`,
    forgot: 'Forgot PIN',
    forgotTitle: 'Clear the PIN in 24 hours?',
    forgotDetail:
      'No progress is lost, and children can keep practicing. Entering the right PIN before then cancels this.',
    startWait: 'Start the wait',
    waiting: (hours: number) =>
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
    askPin: 'Ahora ingresa el PIN de padres.',
    wrongPin: 'Ese no es el PIN. Intenta otra vez.',
    digitsEntered: (count, total) => `${count} de ${total} dígitos ingresados`,
    forgot: 'Olvidé el PIN',
    forgotTitle: '¿Borrar el PIN en 24 horas?',
    forgotDetail:
      'No se pierde el progreso y los niños pueden seguir practicando. Si ingresas antes el PIN correcto, se cancela.',
    startWait: 'Iniciar la espera',
    waiting: (hours) =>
      `Se eligió “Olvidé el PIN”, así que se borrará en ${hours} h. El PIN correcto lo cancela.`,
    pinNotSaved: 'No se pudo guardar',
    pinNotSavedDetail: 'No hubo ningún cambio en el PIN. Vuelve a intentarlo.',
  }
);
