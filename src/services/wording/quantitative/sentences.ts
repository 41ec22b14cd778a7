import { capitalised } from '../grammar';
import type { Template } from '../types';
import { inEnglish as en, inSpanish as es } from './arithmetic';

const fixed = (english: string, spanish: string): Template => ({
  en: () => english,
  es: () => spanish,
});

const moreOrFewer = (move: string) => `${move.slice(1)} ${move.startsWith('+') ? 'more' : 'fewer'}`;
const masOMenos = (move: string) => `${move.slice(1)} ${move.startsWith('+') ? 'más' : 'menos'}`;
const filaOColumna = (line: string) => (line === 'row' ? 'fila' : 'columna');

const hints = {
  hintCount: fixed(
    'Count each picture. How does the amount change?',
    'Cuenta cada dibujo. ¿Cómo cambia la cantidad?'
  ),
  hintRepeat: fixed(
    'Say the amounts out loud. Which part comes back?',
    'Di las cantidades en voz alta. ¿Qué parte se repite?'
  ),
  hintTouch: fixed('Touch each one as you count it.', 'Cuenta despacio, señalando con el dedo.'),
  hintPartner: fixed(
    'Count each picture on top. Which has no partner?',
    'Cuenta cada dibujo de arriba. ¿Cuál no tiene pareja?'
  ),
  hintParts: fixed(
    'The parts together must make the whole.',
    'Las partes juntas deben formar el total.'
  ),
  hintJump: fixed(
    'How do you get from one number to the next?',
    '¿Cómo pasas de un número al siguiente?'
  ),
  hintJumps: fixed(
    'Work out each jump, then compare the jumps.',
    'Calcula cada salto y luego compáralos.'
  ),
  hintSkip: fixed('Try looking at every other number.', 'Prueba a mirar un número sí y otro no.'),
  hintThree: fixed('Look at three neighbors at a time.', 'Mira tres números seguidos a la vez.'),
  hintPairs: fixed(
    'Follow each arrow. What change works for all of them?',
    'Sigue cada flecha. ¿Qué cambio sirve para todas?'
  ),
  hintLine: fixed(
    'Start with a full line. How are its numbers linked?',
    'Mira una línea completa. ¿Cómo se relacionan sus números?'
  ),
  hintPyramid: fixed(
    'Look at two neighbors and the place above them.',
    'Mira dos vecinos y el lugar que tienen encima.'
  ),
  hintLevel: fixed(
    'Both sides weigh the same. Start with this one.',
    'Los dos lados pesan lo mismo. Empieza por este.'
  ),
  hintAlike: fixed(
    'Both sides weigh the same, and so do matching shapes.',
    'Los lados pesan lo mismo, y las figuras iguales también.'
  ),
  hintBalances: fixed(
    'What does one balance tell you about the other?',
    '¿Qué te dice una balanza sobre la otra?'
  ),
};

const amounts = {
  count: {
    en: (...counts) => `Count the pictures: ${en.list(counts)}.`,
    es: (...counts) => `Cuenta lo que hay: ${es.list(counts)}.`,
  },
  countOne: {
    en: (tile) => `The first picture has ${en.amount(tile)}.`,
    es: (tile) => `El primer dibujo tiene ${es.amount(tile)}.`,
  },
  eachPicture: {
    en: (move) => `Each picture has ${moreOrFewer(move)} than the one before.`,
    es: (move) => `Cada dibujo tiene ${masOMenos(move)} que el anterior.`,
  },
  afterArrow: {
    en: (move) => `The picture after each arrow has ${moreOrFewer(move)}.`,
    es: (move) => `Después de cada flecha hay ${masOMenos(move)}.`,
  },
  needs: {
    en: (tile) => `So the empty box needs ${en.amount(tile)}.`,
    es: (tile) => `Así que la casilla vacía lleva ${es.amount(tile)}.`,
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
    es: (...counts) =>
      `Une las cantidades iguales: ${es.list(counts.map((n) => `${n} con ${n}`))}.`,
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

const series = {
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
    es: (move) => `Cada salto mide ${masOMenos(move)} que el anterior.`,
  },
  jumpsDouble: fixed('Each jump is twice the one before.', 'Cada salto es el doble del anterior.'),
  jumpsAre: {
    en: (...sizes) => `The first jumps are ${en.list(sizes)}.`,
    es: (...sizes) => `Los primeros saltos son de ${es.list(sizes)}.`,
  },
  twoSeries: fixed('Two series take turns.', 'Hay dos series que se turnan.'),
  otherStrand: {
    en: (move) => `Two series take turns. In this one, ${en.order(move)}.`,
    es: (move) => `Dos series se turnan. En esta, ${es.order(move)}.`,
  },
  gapStrand: {
    en: (move) => `In the series with the gap, ${en.order(move)}.`,
    es: (move) => `En la serie incompleta, ${es.order(move)}.`,
  },
  addNeighbors: {
    en: (sum) => `Add two neighbors: ${en.working(sum)}.`,
    es: (sum) => `Suma dos vecinos: ${es.working(sum)}.`,
  },
  twoBefore: {
    en: (sum) => `Each number adds the two before it: ${en.working(sum)}.`,
    es: (sum) => `Cada número suma los dos anteriores: ${es.working(sum)}.`,
  },
} satisfies Record<string, Template>;

const relations = {
  everyPair: {
    en: (move) => `Every pair has the same rule: ${en.order(move)}.`,
    es: (move) => `La regla es siempre la misma: ${es.order(move)}.`,
  },
  becomes: {
    en: (a, b, c, d) => `Here ${a} becomes ${b}, and ${c} becomes ${d}.`,
    es: (a, b, c, d) => `De ${a} pasa a ${b}, y de ${c} pasa a ${d}.`,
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
    es: (line, sum) => `En una ${filaOColumna(line)}, ${es.working(sum)}.`,
  },
  nextLine: {
    en: (sum) => `It works again: ${en.working(sum)}.`,
    es: (sum) => `En otra pasa igual: ${es.working(sum)}.`,
  },
  twoBelow: {
    en: (sum) => `Each number adds the two below it: ${en.working(sum)}.`,
    es: (sum) => `Cada número suma los dos de abajo: ${es.working(sum)}.`,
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

const balances = {
  fullSide: {
    en: (weight) => `One side weighs ${weight}.`,
    es: (weight) => `Un lado pesa ${weight}.`,
  },
  addSide: {
    en: (sum) => `Add up the full side: ${en.working(sum)}.`,
    es: (sum) => `Suma el lado completo: ${es.working(sum)}.`,
  },
  sameWeight: {
    en: (weight) => `The balance is level, so the other side is ${weight} too.`,
    es: (weight) => `Hay equilibrio, así que el otro lado también pesa ${weight}.`,
  },
  sideHas: {
    en: (weight, known) => `The other side needs ${weight} too, and has ${known}.`,
    es: (weight, known) => `El otro también necesita ${weight} y tiene ${known}.`,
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
    en: (big, count, small) => `A ${en.load(big)} matches ${count} ${en.load(small)}s.`,
    es: (big, count, small) => `Un ${es.load(big)} vale ${count} ${es.load(small)}s.`,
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
    en: (sum) => `Together they hold 3 of each shape: ${en.working(sum)}.`,
    es: (sum) => `En total hay 3 de cada figura: ${es.working(sum)}.`,
  },
  oneOfEach: {
    en: (sum) => `For one of each, ${en.working(sum)}.`,
    es: (sum) => `Para una de cada una, ${es.working(sum)}.`,
  },
} satisfies Record<string, Template>;

export const quantitativeSentences = { ...hints, ...amounts, ...series, ...relations, ...balances };
