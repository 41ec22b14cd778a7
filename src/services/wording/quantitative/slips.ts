import type { SlipWording } from '../types';
import { inEnglish as en, inSpanish as es } from './arithmetic';

/** A `side` is `+` when the chosen option is above the answer, and `−` when it is below. */
export const quantitativeSlips = {
  offByOne: {
    say: {
      en: (side) => `That is one too ${side === '+' ? 'many' : 'few'}.`,
      es: (side) => `Ahí ${side === '+' ? 'sobra' : 'falta'} uno.`,
    },
    habit: { en: 'Lands one away from the answer.', es: 'Se queda a uno de la respuesta.' },
  },
  offByTen: {
    say: {
      en: (side) => `Check the tens: that is ten too ${side === '+' ? 'many' : 'few'}.`,
      es: (side) => `Revisa las decenas: ahí ${side === '+' ? 'sobran' : 'faltan'} diez.`,
    },
    habit: {
      en: 'Gets the ones right but slips on the tens.',
      es: 'Acierta las unidades, pero se confunde en las decenas.',
    },
  },
  copied: {
    say: {
      en: (number) => `That just copies the ${number} that is already there.`,
      es: (number) => `Eso solo copia el ${number} que ya está ahí.`,
    },
    habit: {
      en: 'Copies an amount that is already in the puzzle.',
      es: 'Copia una cantidad que ya está en el ejercicio.',
    },
  },
  wrongWay: {
    say: {
      en: (from, side) =>
        `That goes ${side === '+' ? 'up' : 'down'} from ${from}, but here you need to go ${side === '+' ? 'down' : 'up'}.`,
      es: (from, side) =>
        `Eso ${side === '+' ? 'sube' : 'baja'} desde ${from}, pero aquí hay que ${side === '+' ? 'bajar' : 'subir'}.`,
    },
    habit: {
      en: 'Goes up when the rule goes down, or the reverse.',
      es: 'Sube cuando la regla baja, o al revés.',
    },
  },
  twice: {
    say: {
      en: (from) => `That makes the jump from ${from} twice. Once is enough.`,
      es: (from) => `Eso da el salto dos veces desde ${from}. Basta con una.`,
    },
    habit: { en: 'Goes one jump too far.', es: 'Da un salto de más.' },
  },
  otherJump: {
    say: {
      en: (from, size) => `That jumps ${size} from ${from}, but that jump belongs somewhere else.`,
      es: (from, size) => `Eso salta ${size} desde ${from}, pero ese salto va en otro lugar.`,
    },
    habit: {
      en: 'Reuses a jump from another part of the puzzle.',
      es: 'Repite un salto de otra parte del ejercicio.',
    },
  },
  sameDifference: {
    say: {
      en: (from, size) => `That jumps ${size} from ${from}, but this rule multiplies or divides.`,
      es: (from, size) => `Eso salta ${size} desde ${from}, pero aquí se multiplica o se divide.`,
    },
    habit: {
      en: 'Adds or subtracts when the rule multiplies or divides.',
      es: 'Suma o resta cuando la regla es multiplicar o dividir.',
    },
  },
  wrongFactor: {
    say: {
      en: (from, move) => `That is ${en.working(from + move)}. Test that rule on the others.`,
      es: (from, move) => `Eso es ${es.working(from + move)}. Prueba esa regla con los demás.`,
    },
    habit: {
      en: 'Multiplies or divides by the wrong number.',
      es: 'Multiplica o divide por un número equivocado.',
    },
  },
  halfRule: {
    say: {
      en: (from, move) => `That is just ${en.working(from + move)}. There is another step.`,
      es: (from, move) => `Eso es solo ${es.working(from + move)}. Falta otro paso.`,
    },
    habit: {
      en: 'Stops after one step when more are needed.',
      es: 'Se detiene tras un paso cuando hacen falta más.',
    },
  },
  wrongOperation: {
    say: {
      en: (from, move) => `That is ${en.working(from + move)}, which is not what is needed here.`,
      es: (from, move) => `Eso es ${es.working(from + move)}, y aquí hace falta otra operación.`,
    },
    habit: {
      en: 'Uses the right numbers with the wrong operation.',
      es: 'Usa los números correctos con otra operación.',
    },
  },
  otherSeries: {
    say: {
      en: () => 'That continues the other series. It is not its turn.',
      es: () => 'Eso continúa la otra serie, y no es su turno.',
    },
    habit: {
      en: 'Follows the wrong one of two series.',
      es: 'Entre dos series, sigue la que no toca.',
    },
  },
  leftOut: {
    say: {
      en: (number) => `That leaves out the ${number}.`,
      es: (number) => `Ahí faltó tomar en cuenta el ${number}.`,
    },
    habit: { en: 'Leaves out one of the amounts.', es: 'Deja fuera una de las cantidades.' },
  },
  countedOnce: {
    say: {
      en: () => 'That counts the middle number once, but it goes up both sides.',
      es: () => 'Eso cuenta el centro una sola vez, pero sube por los dos lados.',
    },
    habit: {
      en: 'Counts the middle of a pyramid once instead of twice.',
      es: 'Cuenta el centro de una pirámide una vez y no dos.',
    },
  },
  notShared: {
    say: {
      en: (count, load) => `That is the weight of ${count} ${en.load(load)}s, not of one.`,
      es: (count, load) => `Eso es lo que pesan ${count} ${es.load(load)}s, no uno solo.`,
    },
    habit: {
      en: 'Gives the weight of several shapes instead of one.',
      es: 'Da el peso de varias figuras en vez del de una.',
    },
  },
  otherShape: {
    say: {
      en: (load) => `That is what one ${en.load(load)} weighs. Look at what is asked.`,
      es: (load) => `Eso es lo que pesa un ${es.load(load)}. Fíjate en qué se pregunta.`,
    },
    habit: { en: 'Gives the weight of the wrong shape.', es: 'Da el peso de otra figura.' },
  },
  outOfTurn: {
    say: {
      en: () => 'That is in the pattern, but it is not its turn.',
      es: () => 'Eso está en el patrón, pero no es su turno.',
    },
    habit: {
      en: 'Loses the place in a repeating pattern.',
      es: 'Pierde el lugar en un patrón que se repite.',
    },
  },
  notInPattern: {
    say: {
      en: (number) => `The part that repeats has no ${number} in it.`,
      es: (number) => `En la parte que se repite no hay ningún ${number}.`,
    },
    habit: {
      en: 'Brings a new amount into a repeating pattern.',
      es: 'Elige una cantidad que no está en el patrón.',
    },
  },
  jumpSize: {
    say: {
      en: (from, size, right) =>
        `That is ${size} away from ${from}, but the jump here is ${right}.`,
      es: (from, size, right) =>
        `Desde ${from}, eso es un salto de ${size}, y aquí toca uno de ${right}.`,
    },
    habit: { en: 'Misjudges the size of the jump.', es: 'Calcula mal el tamaño del salto.' },
  },
  failsCheck: {
    say: {
      en: (sum, needed) => `Check it: ${en.working(sum)}, not ${needed}.`,
      es: (sum, needed) => `Compruébalo: ${es.working(sum)}, no ${needed}.`,
    },
    habit: {
      en: 'Chooses a number without checking that it works.',
      es: 'Elige un número sin comprobar que funciona.',
    },
  },
  failsReverseCheck: {
    say: {
      en: (calculation, expected) =>
        `Check it backward: ${en.working(calculation)}, not ${expected}.`,
      es: (calculation, expected) =>
        `Compruébalo al revés: ${es.working(calculation)}, no ${expected}.`,
    },
    habit: {
      en: 'Multiplies or divides without checking the result.',
      es: 'Multiplica o divide sin comprobar el resultado.',
    },
  },
  estimate: {
    say: {
      en: (side) => `That is ${side === '+' ? 'more' : 'less'} than the empty box needs.`,
      es: (side) => `Eso es ${side === '+' ? 'más' : 'menos'} de lo que va en la casilla vacía.`,
    },
    habit: {
      en: 'Estimates instead of counting or working it out.',
      es: 'Calcula a ojo en vez de contar o hacer la cuenta.',
    },
  },
} satisfies Record<string, SlipWording>;
