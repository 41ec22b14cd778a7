import type { Template } from '../../types';
import { inEnglish as en, inSpanish as es } from '../arithmetic';

export const balanceSentences = {
  fullSide: {
    en: (weight) => `One side weighs ${weight}.`,
    es: (weight) => `Un lado pesa ${weight}.`,
  },
  addSide: {
    en: (sum) => `Add up the full side: ${en.working(sum)}.`,
    es: (sum) => `Suma el lado completo: ${es.working(sum)}.`,
  },
  sameWeight: {
    en: (weight) => `The balance is level, so the other side also weighs ${weight}.`,
    es: (weight) => `Hay equilibrio, así que el otro lado también pesa ${weight}.`,
  },
  sideHas: {
    en: (weight, known) => `The other side also needs ${weight}, but has only ${known}.`,
    es: (weight, known) => `El otro debe pesar ${weight}, pero solo tiene ${known}.`,
  },
  together: {
    en: (count, load, weight) => `Together, ${count} ${en.load(load)}s weigh ${weight}.`,
    es: (count, load, weight) => `Juntos, ${count} ${es.load(load)}s pesan ${weight}.`,
  },
  weighs: {
    en: (load, sum, weight) => `A ${en.load(load)} weighs ${en.working(sum)}, which is ${weight}.`,
    es: (load, sum, weight) => `Un ${es.load(load)} pesa ${es.working(sum)}, o sea, ${weight}.`,
  },
  takeOff: {
    en: (weight) => `Take ${weight} off each side.`,
    es: (weight) => `Quita ${weight} de cada lado.`,
  },
  asMuchAs: {
    en: (big, count, small) => `A ${en.load(big)} weighs as much as ${count} ${en.load(small)}s.`,
    es: (big, count, small) => `Un ${es.load(big)} pesa igual que ${count} ${es.load(small)}s.`,
  },
  swap: {
    en: (big, count, small, weight) =>
      `Swap the ${en.load(big)}: now ${count} ${en.load(small)}s weigh ${weight}.`,
    es: (big, count, small, weight) =>
      `Cambia el ${es.load(big)}: ahora ${count} ${es.load(small)}s pesan ${weight}.`,
  },
  heavierBy: {
    en: (big, extra, small) => `A ${en.load(big)} weighs ${extra} more than a ${en.load(small)}.`,
    es: (big, extra, small) => `Un ${es.load(big)} pesa ${extra} más que un ${es.load(small)}.`,
  },
  lessExtra: {
    en: (extra, small, weight) =>
      `Take off that ${extra}, and 2 ${en.load(small)}s weigh ${weight}.`,
    es: (extra, small, weight) => `Sin esos ${extra}, dos ${es.load(small)}s pesan ${weight}.`,
  },
  oneExtra: {
    en: (load) => `The second balance has one extra ${en.load(load)}.`,
    es: (load) => `La segunda balanza tiene un ${es.load(load)} más.`,
  },
  threeOfEach: {
    en: (sum) => `The balances hold 3 of each shape: ${en.working(sum)}.`,
    es: (sum) => `En total hay 3 de cada figura: ${es.working(sum)}.`,
  },
  oneOfEach: {
    en: (sum) => `For one of each, ${en.working(sum)}.`,
    es: (sum) => `Para tener una de cada una, ${es.working(sum)}.`,
  },
} satisfies Record<string, Template>;
