import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dateFormats } from '@/i18n/dateFormats';
import { homeStrings } from '@/i18n/home';
import { resultsStrings } from '@/i18n/results';
import { distinct } from '@/services/collections';
import { listAllQuestions, listTeachingSentences } from '../support/bankTexts';

const I18N_DIRECTORY = join(__dirname, '../../i18n');

/** Collects the string leaves of `value`. Template functions have no values, so they add none. */
const collectStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(collectStrings);

const interfaceTexts = readdirSync(I18N_DIRECTORY)
  .flatMap((fileName) => Object.values(jest.requireActual(join(I18N_DIRECTORY, fileName))))
  .flatMap((catalogue) => collectStrings(catalogue.es));

const questionTexts = listAllQuestions().flatMap((question) => [
  question.promptEs,
  question.explanationEs,
  ...listTeachingSentences(question, 'es'),
]);

const spanishTexts = distinct([...interfaceTexts, ...questionTexts]);
const matchWords = (pattern) => new RegExp(`(?<![\\p{L}\\d/])(${pattern})(?!\\p{L})`, 'iu');

test.each([
  ['a question without ¿', /(^|\?)[^¿]*\?/, 'Qué sigue?'],
  ['an exclamation without ¡', /(^|!)[^¡]*!/, 'Lo lograste!'],
  ['usted or vosotros', matchWords('usted|vosotr[oa]s|vuestr[oa]s?|\\p{L}+áis'), 'Elija usted.'],
  ['European vocabulary', matchWords('coger|coge|ordenador|zumo|patatas?'), 'El zumo.'],
  ['a plural after 1', matchWords('1 (figuras|puntos|círculos|cuadrados|partes)'), 'Hay 1 puntos.'],
  [
    'a gender mismatch',
    matchWords('(el|un) (figura|flecha|estrella)|(la|una) círculo'),
    'Un flecha.',
  ],
  ['an uncontracted article', matchWords('(de|a) el'), 'Es parte de el árbol.'],
])('no Spanish text has %s', (_name, pattern, invalidExample) => {
  const matches = [invalidExample, ...spanishTexts].filter((text) => pattern.test(text));
  expect(matches).toEqual([invalidExample]);
});

test.each([
  [homeStrings.es.daysThisWeek(1), 'Practicaste 1 día esta semana'],
  [homeStrings.es.daysThisWeek(2), 'Practicaste 2 días esta semana'],
  [resultsStrings.es.albumCount(1), 'Tienes una calcomanía.'],
  [resultsStrings.es.albumCount(2), 'Tienes 2 calcomanías.'],
])('a count agrees with its noun: %s', (actual, expected) => {
  expect(actual).toBe(expected);
});

test('a date has the day first and a Spanish month name', () => {
  expect(dateFormats.es.date('2027-01-10')).toBe('10 ene 2027');
});
