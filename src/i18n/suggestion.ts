import { catalogue } from './catalogue';

/** What the plan shows a child. These strings never mention the test or the days remaining. */
export const suggestionStrings = catalogue(
  {
    title: 'Today’s pick',
    rehearsalTitle: 'Time for a rehearsal?',
    rehearsalDetail: (minutes: number | null) =>
      `Find a quiet spot. There are 40 questions${minutes ? `, and you have ${minutes} minutes` : ''}.`,
    start: 'Start',
    notNow: 'Not now',
    rest: { title: 'Rest day', detail: 'Time to go and play' },
    done: { title: 'All done for today', detail: 'You worked hard!' },
    testDay: { title: 'Have a great day!', detail: 'No practice needed today' },
  },
  {
    title: 'Para hoy',
    rehearsalTitle: '¿Hacemos un ensayo?',
    rehearsalDetail: (minutes) =>
      `Busca un lugar tranquilo. Son 40 preguntas${minutes ? ` y tienes ${minutes} minutos` : ''}.`,
    start: 'Empezar',
    notNow: 'Ahora no',
    rest: { title: 'Día de descanso', detail: 'Hoy toca jugar' },
    done: { title: 'Terminaste por hoy', detail: '¡Te esforzaste mucho!' },
    testDay: { title: '¡Que tengas un gran día!', detail: 'Hoy no hace falta practicar' },
  }
);
