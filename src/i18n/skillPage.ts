import { catalogue } from './catalogue';

export const skillPageStrings = catalogue(
  {
    whatItIs: 'What it is',
    commonSlip: 'Most common slip',
    slipCount: (count: number, wrongCount: number) =>
      `Seen in ${count} of ${wrongCount} wrong answers.`,
    atHome: 'Try this at home',
    example: 'A worked example',
    practiceWith: (name: string) => `Practice with ${name}`,
    otherGrade: (grade: string, area: string) =>
      `This skill is not part of ${grade}, so Practice covers the whole ${area} area.`,
  },
  {
    whatItIs: 'En qué consiste',
    commonSlip: 'Error más común',
    slipCount: (count, wrongCount) =>
      `Ocurrió en ${count} de ${wrongCount} respuestas incorrectas.`,
    atHome: 'Para probar en casa',
    example: 'Un ejemplo resuelto',
    practiceWith: (name) => `Practicar con ${name}`,
    otherGrade: (grade, area) =>
      `Esta habilidad no es parte de ${grade}, así que la práctica abarca toda el área ${area}.`,
  }
);
