import { catalogue } from './catalogue';

export const homeStrings = catalogue(
  {
    whoIsPracticing: 'Who is practicing?',
    welcome: 'Welcome to Ponderoo!',
    welcomeDetail:
      'Picture, shape and number puzzles for kindergarten to grade 5. Everything stays on this device.',
    addLearner: 'Add a learner',
    language: 'Language',
    switchLearner: 'Switch learner',
    hello: (name: string) => `Hi, ${name}!`,
    today: (count: number) => `${count} today`,
    dayLetters: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
    daysThisWeek: (days: number) => `Practiced on ${days} ${days === 1 ? 'day' : 'days'} this week`,
    continueSession: 'Continue session',
    quickDetail: '12 questions, all three areas',
    rehearsalDetail: '40 questions, like test day',
    retryDetail: 'Give them another try',
    nothingToRetry: 'Nothing to retry',
    stickers: 'My stickers',
    stickersDetail: 'One for each session you finish',
    openTitle: 'You have a session waiting',
    openDetail:
      'You can continue it, or quit it and start a new one. If you quit, it will not count.',
    quitAndStart: 'Quit it and start new',
  },
  {
    whoIsPracticing: '¿Quién va a practicar?',
    welcome: '¡Te damos la bienvenida!',
    welcomeDetail:
      'Retos con dibujos, figuras y números, de kínder a quinto grado. Todo se queda en este dispositivo.',
    addLearner: 'Agregar estudiante',
    language: 'Idioma',
    switchLearner: 'Cambiar de estudiante',
    hello: (name) => `¡Hola, ${name}!`,
    today: (count) => `${count} hoy`,
    dayLetters: ['L', 'M', 'M', 'J', 'V', 'S', 'D'],
    daysThisWeek: (days) => `Practicaste ${days} ${days === 1 ? 'día' : 'días'} esta semana`,
    continueSession: 'Continuar sesión',
    quickDetail: '12 preguntas variadas',
    rehearsalDetail: '40 preguntas, tipo prueba',
    retryDetail: 'Inténtalo otra vez',
    nothingToRetry: 'Nada que repasar',
    stickers: 'Mis calcomanías',
    stickersDetail: 'Una por cada sesión terminada',
    openTitle: 'Tienes una sesión sin terminar',
    openDetail: 'Puedes continuarla, o abandonarla y empezar otra. Si la abandonas, no contará.',
    quitAndStart: 'Abandonar y empezar otra',
  }
);
