import { capitalised } from '../../grammar';
import type { Template } from '../../types';
import { inEnglish as en, inSpanish as es } from '../arithmetic';
import { fixed } from './fixed';

export const seriesSentences = {
  jump: {
    en: (from, to, move) => `To go from ${from} to ${to}, ${en.order(move)}.`,
    es: (from, to, move) => `Para ir de ${from} a ${to}, ${es.order(move)}.`,
  },
  eachTime: {
    en: (move) => `${capitalised(en.order(move))} each time.`,
    es: (move) => `${capitalised(es.order(move))} cada vez.`,
  },
  forward: {
    en: (sum) => `For the empty box, ${en.working(sum)}.`,
    es: (sum) => `En la casilla vacía, ${es.working(sum)}.`,
  },
  backward: {
    en: (sum) => `Work backward: ${en.working(sum)}.`,
    es: (sum) => `Ve hacia atrás: ${es.working(sum)}.`,
  },
  takeTurns: {
    en: (first, second) => `Two jumps take turns: ${en.order(first)}, then ${en.order(second)}.`,
    es: (first, second) => `Dos saltos se turnan: ${es.order(first)} y luego ${es.order(second)}.`,
  },
  jumpsChange: {
    en: (move) =>
      `Each jump is ${move.slice(1)} ${move.startsWith('+') ? 'bigger' : 'smaller'} than the one before.`,
    es: (move) => `Cada salto mide ${es.moreOrFewer(move)} que el anterior.`,
  },
  jumpsDouble: fixed('Each jump is twice the one before.', 'Cada salto es el doble del anterior.'),
  jumpsAre: {
    en: (...sizes) => `The first jumps are ${en.list(sizes)}.`,
    es: (...sizes) => `Los primeros saltos son de ${es.list(sizes)}.`,
  },
  twoSeries: fixed('Two series take turns.', 'Hay dos series que se turnan.'),
  otherStrand: {
    en: (first, move) => `Two series take turns. Starting at ${first}, ${en.order(move)}.`,
    es: (first, move) => `Dos series se turnan. Desde el ${first}, ${es.order(move)}.`,
  },
  gapStrand: {
    en: (first, move) => `In the one that starts at ${first}, ${en.order(move)}.`,
    es: (first, move) => `En la que empieza en ${first}, ${es.order(move)}.`,
  },
  addNeighbors: {
    en: (sum) => `Add two neighbors: ${en.working(sum)}.`,
    es: (sum) => `Suma dos vecinos: ${es.working(sum)}.`,
  },
  twoBefore: {
    en: (sum) => `Each number is the sum of the two before: ${en.working(sum)}.`,
    es: (sum) => `Cada número es la suma de los dos anteriores: ${es.working(sum)}.`,
  },
} satisfies Record<string, Template>;
