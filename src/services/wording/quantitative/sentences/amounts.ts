import type { Template } from '../../types';
import { inEnglish as en, inSpanish as es } from '../arithmetic';

export const amountSentences = {
  count: {
    en: (...counts) => `Count what you see: ${en.list(counts)}.`,
    es: (...counts) => `Cuenta lo que ves: ${es.list(counts)}.`,
  },
  countOne: {
    en: (tile) => `The first picture has ${en.amount(tile)}.`,
    es: (tile) => `El primer dibujo tiene ${es.amount(tile)}.`,
  },
  eachPicture: {
    en: (move) => `Each picture has ${en.moreOrFewer(move)} than the one before.`,
    es: (move) => `Cada dibujo tiene ${es.moreOrFewer(move)} que el anterior.`,
  },
  afterArrow: {
    en: (move) => `The picture after each arrow has ${en.moreOrFewer(move)}.`,
    es: (move) => `Después de cada flecha hay ${es.moreOrFewer(move)}.`,
  },
  needs: {
    en: (tile) => `So the empty box needs ${en.amount(tile)}.`,
    es: (tile) => `Así que la casilla vacía lleva ${es.amount(tile)}.`,
  },
  needsBeforeArrow: {
    en: (move, count, tile) =>
      `Going back, ${en.moreOrFewer(move)} than ${count} is ${en.amount(tile)}.`,
    es: (move, count, tile) =>
      `Antes hay ${es.moreOrFewer(move)} que ${count}, o sea, ${es.amount(tile)}.`,
  },
  sayAll: {
    en: (...numbers) => `It goes ${numbers.join(', ')}.`,
    es: (...numbers) => `Va así: ${numbers.join(', ')}.`,
  },
  unit: {
    en: (...numbers) => `Look at this part: ${numbers.join(', ')}.`,
    es: (...numbers) => `Mira esta parte: ${numbers.join(', ')}.`,
  },
  repeats: {
    en: (...numbers) => `The same part keeps repeating: ${numbers.join(', ')}.`,
    es: (...numbers) => `Siempre se repite la misma parte: ${numbers.join(', ')}.`,
  },
  missing: {
    en: (number) => `So the missing number is ${number}.`,
    es: (number) => `Así que falta el ${number}.`,
  },
  partners: {
    en: (...counts) => `Match the amounts: ${en.list(counts.map((n) => `${n} goes with ${n}`))}.`,
    es: (...counts) => `Une las cantidades: ${es.list(counts.map((n) => `${n} con ${n}`))}.`,
  },
  alone: {
    en: (tile) => `The picture with ${en.amount(tile)} has no partner.`,
    es: (tile) => `El dibujo con ${es.amount(tile)} no tiene pareja.`,
  },
  parts: {
    en: (...parts) => `The parts are ${en.list(parts)}.`,
    es: (...parts) => `Las partes son ${es.list(parts)}.`,
  },
  join: {
    en: (sum) => `Put them together: ${en.working(sum)}.`,
    es: (sum) => `Júntalas: ${es.working(sum)}.`,
  },
  soFar: {
    en: (whole, known) => `You need ${whole} in all, and you have ${known}.`,
    es: (whole, known) => `Necesitas ${whole} en total y ya tienes ${known}.`,
  },
  countOn: {
    en: (from, to, more) => `Going from ${from} to ${to} takes ${more} more.`,
    es: (from, to, more) =>
      `Para ir de ${from} a ${to} ${more === '1' ? 'falta' : 'faltan'} ${more}.`,
  },
} satisfies Record<string, Template>;
