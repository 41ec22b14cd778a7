import { LANGUAGES } from '@/i18n/language';
import { keyOf } from '@/services/bank/question';
import { captionTile, describeTile } from '@/services/figures';
import { wordSentence } from '@/services/wording';
import { teachingFaults } from '../../../content/audit/teaching';
import { listAllQuestions, listTeachingSentences } from '../support/bankTexts';

const questions = listAllQuestions();
const listIdsWhere = (predicate) => questions.filter(predicate).map(({ id }) => id);

const padWords = (text) => ` ${text.toLowerCase().replace(/[^\p{L}\d/]+/gu, ' ')} `;

function hintNamesKey(question) {
  const { image } = keyOf(question);
  return LANGUAGES.some((language) => {
    const keyName = captionTile(image, language) ?? describeTile(image, language);
    const hintText = wordSentence(question.area, question.hint.say, language);
    return padWords(hintText).includes(padWords(keyName));
  });
}

describe('every question of the bank', () => {
  test('has a walk-through of two to four steps', () => {
    expect(listIdsWhere(({ steps }) => steps.length < 2 || steps.length > 4)).toEqual([]);
  });

  test('passes the teaching audit', () => {
    const faults = questions.flatMap((question) =>
      teachingFaults(question).map((fault) => `${question.id}: ${fault}`)
    );
    expect(faults).toEqual([]);
  });

  test('has a Spanish translation of each step, hint and wrong-option sentence', () => {
    const untranslated = questions.flatMap((question) => {
      const spanish = listTeachingSentences(question, 'es');
      return listTeachingSentences(question, 'en').filter((text) => spanish.includes(text));
    });
    expect(untranslated).toEqual([]);
  });

  test("has a hint whose text omits the key's name", () => {
    expect(listIdsWhere(hintNamesKey)).toEqual([]);
  });
});

describe('the teaching audit rejects', () => {
  const question = questions.find(({ stemImage }) => stemImage !== null);
  const [firstStep, ...laterSteps] = question.steps;
  const overrideFirstStep = (overrides) => ({
    steps: [{ ...firstStep, ...overrides }, ...laterSteps],
  });
  const overrideHint = (show) => ({ hint: { ...question.hint, show } });
  const optionsWithoutSlips = question.options.map(({ id, image }) => ({ id, image }));

  test.each([
    ['a highlight on a missing cell', overrideFirstStep({ show: 'light 99' }), 'points at nothing'],
    ['a ring on a missing option', overrideFirstStep({ show: 'ring n:-1' }), 'points at nothing'],
    ['a wrong option with no sentence', { options: optionsWithoutSlips }, 'has a slip'],
    ['a walk-through with no answer', { steps: [question.hint] }, 'does not show the answer'],
    ['a repeated highlight', { steps: [firstStep, ...question.steps] }, 'identical highlights'],
    ['a hint that fills the gap', overrideHint('answer'), 'singles out the key'],
    ['a hint that rings all but the key', overrideHint('ring'), 'singles out the key'],
  ])('%s', (_name, overrides, expectedFault) => {
    expect(teachingFaults({ ...question, ...overrides }).join()).toContain(expectedFault);
  });

  test('a step with no sentence template', () => {
    const invalidQuestion = { ...question, ...overrideFirstStep({ say: 'unknownKey' }) };
    expect(() => teachingFaults(invalidQuestion)).toThrow('no wording for "unknownKey"');
  });
});
