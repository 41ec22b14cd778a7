import { catalogue } from './catalogue';

export const rehearsalDetailStrings = catalogue(
  {
    notFound: 'This rehearsal is no longer saved. Go back to choose another.',
    correct: 'Correct',
    timeUsed: 'Time used',
    blank: 'Left blank',
    outOf: (total: number) => `of ${total}`,
    outOfMinutes: (minutes: number) => `of ${minutes} min`,
    untimed: 'no timer',
    forAllAreas: 'for all three areas',
    noAnswers: 'no answers',
    reviewAnswers: 'Review answers',
    thisRehearsal: 'This rehearsal',
    notTaken: 'Not taken yet',
    segments: {
      overall: 'All questions',
      easier: 'Easier third',
      middle: 'Middle third',
      harder: 'Harder third',
    },
    retakeHelp: 'On a retake the questions have been seen before, which can raise the result.',
    comparisonHelp:
      'Accuracy counts only the questions that were answered. The other form is shown as it was first taken.',
  },
  {
    notFound: 'Este ensayo ya no está guardado. Regresa y elige otro.',
    correct: 'Correctas',
    timeUsed: 'Tiempo usado',
    blank: 'En blanco',
    outOf: (total) => `de ${total}`,
    outOfMinutes: (minutes) => `de ${minutes} min`,
    untimed: 'sin límite',
    forAllAreas: 'en las tres áreas',
    noAnswers: 'sin respuestas',
    reviewAnswers: 'Revisar respuestas',
    thisRehearsal: 'Este ensayo',
    notTaken: 'Aún sin hacer',
    segments: {
      overall: 'Todas las preguntas',
      easier: 'Tercio más fácil',
      middle: 'Tercio intermedio',
      harder: 'Tercio más difícil',
    },
    retakeHelp: 'En una repetición las preguntas ya son conocidas, y eso puede subir el resultado.',
    comparisonHelp:
      'El porcentaje solo cuenta las preguntas respondidas. De la otra versión se muestra el primer intento.',
  }
);
