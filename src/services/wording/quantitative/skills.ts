import type { SkillWording } from '../types';

export const quantitativeSkills = {
  'amount:same': {
    name: { en: 'Same amount', es: 'La misma cantidad' },
    emblem: 'dots:5',
    about: {
      en: 'Seeing that two groups hold the same amount even when they look different.',
      es: 'Ver que dos grupos tienen la misma cantidad aunque se vean distintos.',
    },
    atHome: {
      en: 'Lay out some spoons and ask for just as many socks. Pair them up to check.',
      es: 'Pon unas cucharas y pide la misma cantidad de calcetines. Formen parejas para comprobar.',
    },
  },
  'amount:parts': {
    name: { en: 'Parts and wholes', es: 'Las partes y el total' },
    emblem: 'ten:7',
    about: {
      en: 'Putting parts together, and finding the part that a whole still needs.',
      es: 'Juntar partes y encontrar la que falta para llegar a un total.',
    },
    atHome: {
      en: 'Count some buttons together, hide a few under a cup, and ask how many are hiding.',
      es: 'Cuenten unos botones, esconde algunos bajo un vaso y pregunta cuántos escondiste.',
    },
  },
  'series:repeat': {
    name: { en: 'Repeating patterns', es: 'Patrones repetidos' },
    emblem: 'bars:2424',
    about: {
      en: 'Finding the part of a pattern that repeats, and keeping the place in it.',
      es: 'Encontrar la parte de un patrón que se repite y seguirla sin perderse.',
    },
    atHome: {
      en: 'Clap once, then three times, then once, then three times. Stop and ask what comes next.',
      es: 'Aplaude una vez, luego tres, luego una, luego tres. Detente y pregunta qué sigue.',
    },
  },
  'series:add': {
    name: { en: 'Equal jumps', es: 'Saltos iguales' },
    emblem: 'bars:2468',
    about: {
      en: 'Following a series that goes up or down by the same amount each time.',
      es: 'Seguir una serie que sube o baja siempre la misma cantidad.',
    },
    atHome: {
      en: 'Count stairs by ones, twos or tens, forward and back. Leave one out and ask which it was.',
      es: 'Cuenten escalones de uno en uno, de dos en dos o de diez en diez. Sáltate un número y pregunta cuál fue.',
    },
  },
  'series:multiply': {
    name: { en: 'Multiplying series', es: 'Series que multiplican' },
    emblem: 'bars:248',
    about: {
      en: 'Following a series that multiplies or divides, sometimes with a second step.',
      es: 'Seguir una serie que multiplica o divide, a veces con un segundo paso.',
    },
    atHome: {
      en: 'Fold a sheet in half again and again. Predict the number of parts before opening it.',
      es: 'Doblen una hoja por la mitad varias veces. Antes de abrirla, digan cuántas partes habrá.',
    },
  },
  'series:alternate': {
    name: { en: 'Taking turns', es: 'Series por turnos' },
    emblem: 'bars:1537',
    about: {
      en: 'Noticing two jumps, or two whole series, that take turns in one row.',
      es: 'Notar dos saltos, o dos series enteras, que se turnan en una fila.',
    },
    atHome: {
      en: 'Count in turns: one of you always adds 5 and the other takes away 2. Predict who says 20.',
      es: 'Cuenten por turnos: una persona suma 5 y la otra resta 2. Adivinen quién dirá 20.',
    },
  },
  'series:grow': {
    name: { en: 'Changing jumps', es: 'Saltos que cambian' },
    emblem: 'bars:12358',
    about: {
      en: 'Finding the pattern in the jumps themselves when they keep changing.',
      es: 'Encontrar el patrón de los propios saltos cuando van cambiando.',
    },
    atHome: {
      en: 'Build a triangle of coins row by row. Write down each total and predict the next.',
      es: 'Armen un triángulo de monedas fila por fila. Anoten cada total y predigan el siguiente.',
    },
  },
  'analogy:add': {
    name: { en: 'Pairs: more or less', es: 'Parejas: más o menos' },
    emblem: 'n:+2',
    about: {
      en: 'Finding how much is added or taken away in each pair, and doing the same to a new one.',
      es: 'Descubrir cuánto se suma o se resta en cada pareja y hacer lo mismo en otra.',
    },
    atHome: {
      en: 'Be a machine that always hands back two more blocks than it gets. Ask for its secret.',
      es: 'Juega a ser una máquina que devuelve dos bloques más de los que recibe. Pregunta cuál es su secreto.',
    },
  },
  'analogy:multiply': {
    name: { en: 'Pairs that multiply', es: 'Parejas que multiplican' },
    emblem: 'n:×3',
    about: {
      en: 'Finding one rule that multiplies or divides, and testing it on every pair.',
      es: 'Descubrir una regla que multiplica o divide y probarla en todas las parejas.',
    },
    atHome: {
      en: 'Think of a rule such as "times 3". Answer each number your child says until they name it.',
      es: 'Piensa una regla, como «por 3». Responde a cada número que te diga hasta que la descubra.',
    },
  },
  'numbers:grid': {
    name: { en: 'Grids and pyramids', es: 'Tablas y pirámides' },
    emblem: 'cubes:9',
    about: {
      en: 'Working out how numbers are linked across rows, down columns or up a pyramid.',
      es: 'Descubrir cómo se relacionan los números en filas, columnas o pirámides.',
    },
    atHome: {
      en: 'Cover a date on a calendar. Work it out from its row, then again from its column.',
      es: 'Tapa una fecha del calendario. Descúbranla con su fila y luego con su columna.',
    },
  },
  'numbers:balance': {
    name: { en: 'Balances', es: 'Balanzas' },
    emblem: 'balance:',
    about: {
      en: 'Using the fact that two sides weigh the same to find an unknown weight.',
      es: 'Usar la igualdad entre dos lados para encontrar un peso desconocido.',
    },
    atHome: {
      en: 'Make two unequal piles of coins. Ask for different ways to make them equal.',
      es: 'Haz dos montones distintos de monedas. Pide varias maneras de igualarlos.',
    },
  },
} satisfies Record<string, SkillWording>;
