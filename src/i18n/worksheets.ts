import { catalogue } from './catalogue';

export const worksheetStrings = catalogue(
  {
    intro: 'Each print is a new mix of practice questions, with an answer key on its own pages.',
    grade: 'Grade',
    area: 'Area',
    skill: 'Skill',
    everySkill: 'All skills',
    length: 'Questions',
    language: 'Language of the sheet',
    fewer: (count: number) =>
      `This skill has ${count} questions in this grade. All will be printed.`,
    print: (count: number) => `Print ${count} questions`,
    preparing: 'Preparing…',
    failedTitle: 'The worksheet could not be printed',
    failedDetail: 'Check the printer and the free space on this device, then try again.',
    sheet: (code: number) => `Sheet ${code}`,
    instruction: 'Circle one answer for each question.',
    key: 'Answer key',
  },
  {
    intro:
      'Cada impresión trae una mezcla nueva de preguntas de práctica, con las respuestas en páginas aparte.',
    grade: 'Grado',
    area: 'Área',
    skill: 'Habilidad',
    everySkill: 'Todas las habilidades',
    length: 'Preguntas',
    language: 'Idioma de la hoja',
    fewer: (count) => `Esta habilidad tiene ${count} preguntas en este grado. Se imprimirán todas.`,
    print: (count) => `Imprimir ${count} preguntas`,
    preparing: 'Preparando…',
    failedTitle: 'No se pudo imprimir la hoja',
    failedDetail:
      'Revisa la impresora y el espacio libre de este dispositivo, y vuelve a intentarlo.',
    sheet: (code) => `Hoja ${code}`,
    instruction: 'Encierra en un círculo una respuesta para cada pregunta.',
    key: 'Respuestas',
  }
);
