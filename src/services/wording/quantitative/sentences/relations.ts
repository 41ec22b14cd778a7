import type { Template } from '../../types';
import { inEnglish as en, inSpanish as es } from '../arithmetic';
import { fixed } from './fixed';

export const relationSentences = {
  everyPair: {
    en: (move) => `Every pair has the same rule: ${en.order(move)}.`,
    es: (move) => `La regla es siempre la misma: ${es.order(move)}.`,
  },
  becomes: {
    en: (a, b, c, d) => `Here ${a} becomes ${b}, and ${c} becomes ${d}.`,
    es: (a, b, c, d) => `El ${a} pasa a ${b} y el ${c} pasa a ${d}.`,
  },
  across: {
    en: (move) => `Going across, ${en.order(move)} each time.`,
    es: (move) => `Hacia la derecha, ${es.order(move)} cada vez.`,
  },
  down: {
    en: (move) => `Going down, ${en.order(move)}.`,
    es: (move) => `Hacia abajo, ${es.order(move)}.`,
  },
  gapLine: {
    en: (sum, number) => `So ${number} fits, because ${en.working(sum)}.`,
    es: (sum, number) => `Falta el ${number}, porque ${es.working(sum)}.`,
  },
  oneLine: {
    en: (line, sum) => `In one ${line}, ${en.working(sum)}.`,
    es: (line, sum) => `En una ${line === 'row' ? 'fila' : 'columna'}, ${es.working(sum)}.`,
  },
  nextLine: {
    en: (sum) => `It works again: ${en.working(sum)}.`,
    es: (sum) => `En otra pasa lo mismo: ${es.working(sum)}.`,
  },
  twoBelow: {
    en: (sum) => `Each number is the sum of the two below: ${en.working(sum)}.`,
    es: (sum) => `Cada número es la suma de los dos de abajo: ${es.working(sum)}.`,
  },
  uncover: {
    en: (sum) => `Find a covered number: ${en.working(sum)}.`,
    es: (sum) => `Busca un número tapado: ${es.working(sum)}.`,
  },
  uncoverOther: {
    en: (sum) => `Now the other: ${en.working(sum)}.`,
    es: (sum) => `Ahora el otro: ${es.working(sum)}.`,
  },
  countsTwice: fixed(
    'The top holds each corner once and the middle twice.',
    'La cima suma las dos esquinas y dos veces el centro.'
  ),
  lessCorners: {
    en: (sum) => `Take off the corners: ${en.working(sum)}.`,
    es: (sum) => `Quita las esquinas: ${es.working(sum)}.`,
  },
  half: {
    en: (half) => `Half of that is ${half}.`,
    es: (half) => `La mitad es ${half}.`,
  },
} satisfies Record<string, Template>;
