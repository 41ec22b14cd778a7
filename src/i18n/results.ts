import { catalogue } from './catalogue';

export const resultsStrings = catalogue(
  {
    praise: 'You stuck with it!',
    spoken: (correct: number, total: number) =>
      `You stuck with it! You got ${correct} of ${total}. Here is a new sticker.`,
    score: (correct: number, total: number) => `${correct} of ${total} correct`,
    newSticker: 'New sticker',
    bySkill: 'Skill by skill',
    practiceSkill: (skill: string) => `Practice: ${skill}`,
    review: 'Review',
    done: 'Done',
    show: 'Questions to show',
    all: (count: number) => `All (${count})`,
    missedOnly: (count: number) => `Missed only (${count})`,
    noneMissed: 'Nothing was missed in this session.',
    outcomes: { right: 'Correct', wrong: 'Missed', blank: 'Not answered' },
    albumEmpty: 'Finish a session to get your first sticker.',
    albumCount: (count: number) => `You have ${count} ${count === 1 ? 'sticker' : 'stickers'}.`,
  },
  {
    praise: '¡Qué buen esfuerzo!',
    spoken: (correct, total) =>
      `¡Qué buen esfuerzo! Acertaste ${correct === 1 ? 'una' : correct} de ${total}. Aquí tienes una calcomanía nueva.`,
    score: (correct, total) => `${correct} de ${total} correctas`,
    newSticker: 'Calcomanía nueva',
    bySkill: 'Por habilidad',
    practiceSkill: (skill) => `Practicar: ${skill}`,
    review: 'Revisar',
    done: 'Listo',
    show: 'Preguntas que se muestran',
    all: (count) => `Todas (${count})`,
    missedOnly: (count) => `Solo errores (${count})`,
    noneMissed: 'No hubo errores en esta sesión.',
    outcomes: { right: 'Correcta', wrong: 'Incorrecta', blank: 'Sin responder' },
    albumEmpty: 'Termina una sesión para ganar tu primera calcomanía.',
    albumCount: (count) =>
      count === 1 ? 'Tienes una calcomanía.' : `Tienes ${count} calcomanías.`,
  }
);
