import { catalogue } from './catalogue';

export const parentCheckStrings = catalogue(
  {
    title: 'Parent Check',
    instruction: 'Grown-ups: solve this to go on.',
    wrong: 'That was not it. Here is a new one.',
    locked: (seconds: number) => `Too many tries. Wait ${seconds} s.`,
    erase: 'Erase',
    submit: 'Check',
  },
  {
    title: 'Solo para adultos',
    instruction: 'Resuelve esto para continuar.',
    wrong: 'No es correcto. Aquí tienes otra.',
    locked: (seconds) => `Demasiados intentos. Espera ${seconds} s.`,
    erase: 'Borrar',
    submit: 'Comprobar',
  }
);
