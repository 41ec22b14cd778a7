import { catalogue } from './catalogue';

export const setupStrings = catalogue(
  {
    pickArea: 'Pick an area',
    areaDetails: {
      verbal: 'Find the picture that does not belong',
      nonverbal: 'Finish patterns made of shapes',
      quantitative: 'Work out number patterns',
    },
    oneSkill: 'Or practice one skill',
    pickForm: 'Pick an area and a form',
    taken: 'Taken',
    timer: 'Timer',
    timerDetail: (minutes: number) => `${minutes} minutes for each area`,
    showMe: 'Show me',
    start: 'Start',
    watch: 'Watch how it works',
    watchAgain: 'Watch again',
    skip: 'Skip',
    myTurn: 'My turn',
    tapIt: 'Tap the answer, like this!',
  },
  {
    pickArea: 'Elige un área',
    areaDetails: {
      verbal: 'Encuentra el dibujo que no va',
      nonverbal: 'Completa patrones de figuras',
      quantitative: 'Descubre patrones de números',
    },
    oneSkill: 'O practica una habilidad',
    pickForm: 'Elige un área y una versión',
    taken: 'Hecha',
    timer: 'Con tiempo',
    timerDetail: (minutes) => `${minutes} minutos por área`,
    showMe: 'Ejemplo',
    start: 'Empezar',
    watch: 'Mira cómo se hace',
    watchAgain: 'Ver otra vez',
    skip: 'Saltar',
    myTurn: 'Me toca',
    tapIt: '¡Toca la respuesta, así!',
  }
);
