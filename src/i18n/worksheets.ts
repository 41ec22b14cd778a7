import { catalogue } from './catalogue';

export const worksheetStrings = catalogue(
  {
    intro:
      'Each print is a new mix of practice questions, followed by an answer key. Print on one side to keep the key separate.',
    grade: 'Grade',
    area: 'Area',
    skill: 'Skill',
    allSkills: 'All skills',
    questionCount: 'Questions',
    language: 'Language of the sheet',
    smallPool: (count: number) =>
      `This skill has ${count} questions in this grade. All will be printed.`,
    print: (count: number) => `Print ${count} questions`,
    preparing: 'Preparing…',
    failedTitle: 'The worksheet could not be printed',
    failedDetail: 'Check the printer and the free space on this device, then try again.',
    sheetCode: (code: number) => `Sheet ${code}`,
    instruction: 'Circle one answer for each question.',
    answerKey: 'Answer key',
  },
  {
    intro:
      'Cada impresión trae una mezcla nueva de preguntas y, al final, las respuestas. Imprime por un solo lado para poder separarlas.',
    grade: 'Grado',
    area: 'Área',
    skill: 'Habilidad',
    allSkills: 'Todas las habilidades',
    questionCount: 'Preguntas',
    language: 'Idioma de la hoja',
    smallPool: (count) =>
      `Esta habilidad tiene ${count} preguntas en este grado. Se imprimirán todas.`,
    print: (count) => `Imprimir ${count} preguntas`,
    preparing: 'Preparando…',
    failedTitle: 'No se pudo imprimir la hoja',
    failedDetail:
      'Revisa la impresora y el espacio libre de este dispositivo, y vuelve a intentarlo.',
    sheetCode: (code) => `Hoja ${code}`,
    instruction: 'Encierra en un círculo una respuesta para cada pregunta.',
    answerKey: 'Respuestas',
  }
);
