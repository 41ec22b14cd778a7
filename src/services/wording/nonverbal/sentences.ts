import type { Language } from '@/i18n/language';
import { entryFor, traitOfLetter } from '../../figures/nonverbal/figure';
import { listOf } from '../grammar';
import { mentionFigure } from './labels';
import { pieceNoun, valueNoun, valueWord } from './names';
import { agreeing, definite, definitePlural, el, indefinite, pointedAt } from './nouns';
import {
  addedPart,
  fixedText,
  lineName,
  subjectName,
  subjectNoun,
  thingOf,
  topicOf,
  whereAdded,
  worded,
} from './values';

const wordsFor = (letter: string, values: string[], language: Language) =>
  values.map((value) => valueWord(traitOfLetter(letter), Number(value), language));

const piecesOf = (kit: string, subject: string, language: Language) =>
  definitePlural(pieceNoun(Number(kit), parseInt(subject, 10)), language);

const TURNS = [
  { en: 'an eighth of a turn', es: 'un octavo de vuelta' },
  { en: 'a quarter turn', es: 'un cuarto de vuelta' },
];

const turnWay = (step: string) =>
  Number(step) > 0
    ? { en: 'to the right', es: 'a la derecha' }
    : { en: 'to the left', es: 'a la izquierda' };

const clockWay = (step: string) =>
  Number(step) > 0
    ? { en: 'clockwise', es: 'en el sentido del reloj' }
    : { en: 'counterclockwise', es: 'al contrario del reloj' };

const patterns = {
  repeats: worded((language, letter, ...values) => {
    const topics = definitePlural(topicOf(letter), language);
    const unit = wordsFor(letter, values, language).join(', ');
    return {
      en: `${topics} repeat: ${unit}.`,
      es: `${topics} se repiten: ${unit}.`,
    };
  }),
  allOver: worded((language, letter, value) => {
    const things = thingOf(letter, value).many[language];
    return {
      en: `The whole picture is covered in ${things}.`,
      es: `Todo el dibujo tiene ${things}.`,
    };
  }),
  kept: worded((language, way, letter, value) => {
    const things = thingOf(letter, value).many[language] + whereAdded(letter, language);
    const line = lineName(way, language);
    // Unqualified, the bands of a row would be understood as the horizontal ones.
    const isVerticalInRow = way === 'r' && traitOfLetter(letter) === 'down';
    return {
      en: `The ${line} with the gap has ${things}${isVerticalInRow ? ' going down' : ''}.`,
      es: `La ${line} incompleta lleva ${things}${isVerticalInRow ? ' verticales' : ''}.`,
    };
  }),
  tiled: fixedText(
    'Along a row, every second piece is the same.',
    'En cada fila, la misma pieza vuelve cada dos lugares.'
  ),
  joined: fixedText(
    'Every pipe joins a pipe just like it.',
    'Cada tubo se une con otro tubo igual.'
  ),
  spreads: worded((language, burst) => {
    const things = definitePlural(valueNoun('burst', Number(burst)), language);
    return {
      en: `${things} spread out from one center.`,
      es: `${things} salen de un mismo centro.`,
    };
  }),
};

const changes = {
  becomes: worded((language, letter, from, to) => {
    const thing = thingOf(letter, from);
    const [before, after] = [definite(thing, language), indefinite(thingOf(letter, to), language)];
    const where = whereAdded(letter, language);
    return {
      en: `${before}${where} ${thing.number ? 'become' : 'becomes'} ${after}.`,
      es: `${before}${where && ' de adentro'} se ${thing.number ? 'convierten' : 'convierte'} en ${after}.`,
    };
  }),
  goesFrom: worded((language, subject, letter, ...values) => {
    const [from = '', to = ''] = wordsFor(letter, values, language);
    const [name, noun] = [subjectName(subject, language), subjectNoun(subject)];
    return {
      en: `${name} goes from ${from} to ${to}.`,
      es: `${name} pasa de ${agreeing(from, noun)} a ${agreeing(to, noun)}.`,
    };
  }),
  gains: worded((language, subject, letter, value) => {
    const [name, part] = [subjectName(subject, language), addedPart(letter, value, language)];
    return { en: `${name} gets ${part}.`, es: `${name} recibe ${part}.` };
  }),
  loses: worded((language, subject, letter, value) => {
    const part = definite(thingOf(letter, value), language);

    const name = subjectName(subject, language);
    return { en: `${name} loses ${part}.`, es: `${name} pierde ${part}.` };
  }),
  countChanges: worded((language, way, from, to) => ({
    en: `In each ${lineName(way, language)}, the amount goes from ${from} to ${to}.`,
    es: `En cada ${lineName(way, language)}, la cantidad pasa de ${from} a ${to}.`,
  })),
  ordered: worded((language, way, letter, ...values) => {
    const topics = definitePlural(topicOf(letter), language);
    const [line, order] = [lineName(way, language), wordsFor(letter, values, language).join(', ')];
    return {
      en: `In each ${line}, ${topics} go ${order}.`,
      es: `En cada ${line}, ${topics} van así: ${order}.`,
    };
  }),
  counts: worded((language, subject, step) => {
    const noun = subjectNoun(subject);
    const size = Math.abs(Number(step));
    const things = (size > 1 ? noun.many : noun.one)[language];
    const more = Number(step) > 0;
    return {
      en: `Each new box has ${size > 1 ? size : 'one'} ${more ? 'more' : 'fewer'} ${things}.`,
      es: `Cada vez hay ${size > 1 ? `${size} ${things}` : indefinite(noun, 'es')} ${more ? 'más' : 'menos'}.`,
    };
  }),
  grows: worded((language, subject, step) => {
    const name = subjectName(subject, language);
    return Number(step) > 0
      ? { en: `${name} gets bigger each time.`, es: `${name} crece en cada paso.` }
      : { en: `${name} gets smaller each time.`, es: `${name} se achica en cada paso.` };
  }),
  oneOfEach: worded((language, letter, ...values) => {
    const topics = topicOf(letter).many[language];
    const all = listOf(wordsFor(letter, values, language), language);
    return {
      en: `Each row has three ${topics}: ${all}.`,
      es: `Cada fila tiene tres ${topics}: ${all}.`,
    };
  }),
  noRepeats: worded((_language, ...letters) => {
    const topics = letters.map(topicOf);
    return {
      en: `No row repeats ${topics.map((topic) => indefinite(topic, 'en')).join(' or ')}.`,
      es: `Ninguna fila repite ${topics.map(({ one }) => one.es).join(' ni ')}.`,
    };
  }),
};

const motions = {
  turns: worded((language, subject, step) => {
    const name = subjectName(subject, language);
    const eighths = Math.abs(Number(step));
    if (eighths === 4) return { en: `${name} makes a half turn.`, es: `${name} da media vuelta.` };
    const turn = `${entryFor(TURNS, eighths)[language]} ${turnWay(step)[language]}`;
    return { en: `${name} makes ${turn}.`, es: `${name} gira ${turn}.` };
  }),
  turnsMore: worded((language, subject, step) => {
    const [name, way] = [subjectName(subject, language), turnWay(step)[language]];
    return {
      en: `${name} turns ${way}, one step farther each time.`,
      es: `${name} gira ${way}, cada vez un paso más.`,
    };
  }),
  flips: worded((language, subject, axis) => {
    const name = subjectName(subject, language);
    return axis === 'x'
      ? {
          en: `${name} flips sideways, as in a mirror.`,
          es: `${name} se voltea de lado, como en un espejo.`,
        }
      : {
          en: `${name} flips top to bottom, as in a pond.`,
          es: `${name} se refleja de arriba abajo, como en un lago.`,
        };
  }),
  moves: worded((language, letter, step) => {
    const [marker, way] = [definite(topicOf(letter), language), clockWay(step)[language]];
    const places = Math.abs(Number(step));
    return {
      en: `${marker} moves ${places > 1 ? `${places} places` : 'one place'} ${way}.`,
      es: `${marker} avanza ${places > 1 ? `${places} lugares` : 'un lugar'} ${way}.`,
    };
  }),
  movesMore: worded((language, letter, step) => {
    const [marker, way] = [definite(topicOf(letter), language), clockWay(step)[language]];
    return {
      en: `${marker} moves ${way}, one place farther each time.`,
      es: `${marker} avanza ${way}, cada vez un lugar más.`,
    };
  }),
};

const layers = {
  stack: fixedText(
    'Picture the first box on top of the second.',
    'Imagina la primera casilla encima de la segunda.'
  ),
  overlay: worded((language, kit, subject) => ({
    en: `${piecesOf(kit, subject, language)} of the first two boxes join in the third.`,
    es: `La tercera casilla junta ${piecesOf(kit, subject, language)} de las otras dos.`,
  })),
  takeAway: worded((language, kit, subject) => ({
    en: `Take ${piecesOf(kit, subject, language)} of the second box away from the first.`,
    es: `A la primera casilla quítale ${piecesOf(kit, subject, language)} de la segunda.`,
  })),
  shared: worded((language, kit, subject) => ({
    en: `Keep only ${piecesOf(kit, subject, language)} that are in both boxes.`,
    es: `Quedan solo ${piecesOf(kit, subject, language)} que están en las dos casillas.`,
  })),
  notShared: worded((language, kit, subject) => ({
    en: `Erase ${piecesOf(kit, subject, language)} that are in both boxes. Keep the rest.`,
    es: `Borra ${piecesOf(kit, subject, language)} que están en ambas casillas y deja el resto.`,
  })),
};

const endings = {
  again: worded((language, way) => ({
    en: `The same thing happens in this ${lineName(way, language)}.`,
    es: `En esta ${lineName(way, language)} pasa lo mismo.`,
  })),
  lacks: fixedText('Which one is missing from this row?', '¿Cuál le falta a esta fila?'),
  answerFirst: worded((language, image) => ({
    en: `So we start with ${mentionFigure(image, language)}.`,
    es: `Por eso empezamos con ${mentionFigure(image, language)}.`,
  })),
  fits: worded((language, shape) => {
    const thing = pointedAt(
      1,
      shape === '0' ? el('picture', 'dibujo') : subjectNoun(shape),
      language
    );
    return { en: `So ${thing} fits.`, es: `Por eso va ${thing}.` };
  }),
  answer: worded((language, image) => ({
    en: `So we need ${mentionFigure(image, language)}.`,
    es: `Por eso buscamos ${mentionFigure(image, language)}.`,
  })),
};

const hints = {
  lookAlong: fixedText(
    'Start at the first box and say what you see in each one.',
    'Empieza por la primera casilla y di qué ves en cada una.'
  ),
  lookAround: fixedText(
    'Look at the pieces all around the gap.',
    'Mira las piezas que rodean el espacio vacío.'
  ),
  lookAt: worded((language, way) => ({
    en: `Look at this ${lineName(way, language)}. What changes, and what stays?`,
    es: `Mira esta ${lineName(way, language)}. ¿Qué cambia y qué sigue igual?`,
  })),
};

export const sentences = { ...patterns, ...changes, ...motions, ...layers, ...endings, ...hints };
