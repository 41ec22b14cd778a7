import { catalogue } from './catalogue';

export const planStrings = catalogue(
  {
    pickerTitle: 'When is the test?',
    pickerDetail:
      'Pick the date that your school gave you. Your child will see one suggestion a day, and never a countdown.',
    pastTitle: 'The test date has passed',
    pastDetail:
      'Suggestions have stopped, and all progress is kept. Pick a new date to start another plan.',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    daysLeft: (days: number) => `The test is ${['today', 'tomorrow'][days] ?? `in ${days} days`}`,
    changeDate: 'Change date',
    removeDate: 'Remove date',
    upcoming: 'The next few days',
    today: 'Today',
    nextStep: 'Next step',
    rest: 'Rest',
    done: 'Done',
    testDay: 'Test day',
    rehearsals: 'Rehearsals',
    notPlanned: 'Not planned',
    rulesTitle: 'How the plan works',
    rules: [
      'One short session on most days, often on a next step from Reports. Any finished session counts.',
      'Form A comes early, one area at a time. Form B is kept for the last two weeks.',
      'The day before the test is for rest.',
      'A missed day is skipped. There is nothing to catch up on.',
    ],
    lightPhase:
      'There is plenty of time, so three short sessions a week are enough. The full plan starts eight weeks before the test.',
  },
  {
    pickerTitle: '¿Cuándo es la prueba?',
    pickerDetail:
      'Elige la fecha que te dio la escuela. Tu hijo o hija verá una sugerencia al día, sin cuenta regresiva.',
    pastTitle: 'La fecha de la prueba ya pasó',
    pastDetail:
      'Ya no hay sugerencias y se conserva todo el progreso. Elige otra fecha para empezar un plan nuevo.',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    daysLeft: (days) => `La prueba es ${['hoy', 'mañana'][days] ?? `en ${days} días`}`,
    changeDate: 'Cambiar fecha',
    removeDate: 'Quitar fecha',
    upcoming: 'Los próximos días',
    today: 'Hoy',
    nextStep: 'Próximo paso',
    rest: 'Descanso',
    done: 'Hecho',
    testDay: 'Día de la prueba',
    rehearsals: 'Ensayos',
    notPlanned: 'Sin programar',
    rulesTitle: 'Cómo funciona el plan',
    rules: [
      'Una sesión corta casi todos los días, a menudo sobre un próximo paso de Informes. Cualquier sesión terminada cuenta.',
      'La versión A va al principio, un área a la vez. La versión B se guarda para las últimas dos semanas.',
      'El día antes de la prueba es para descansar.',
      'Si un día no se practica, no pasa nada. No hay que recuperarlo.',
    ],
    lightPhase:
      'Hay mucho tiempo, así que bastan tres sesiones cortas por semana. El plan completo empieza ocho semanas antes de la prueba.',
  }
);
