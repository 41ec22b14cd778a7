import type { Language } from '@/i18n/language';
import type { Difficulty, Grade } from '@/services/bank/vocabulary';
import { groupBy } from '@/services/collections';
import { GAP } from '@/services/figures/types';
import { diceFor, type Dice } from '@/services/random';
import { wordSentence } from '@/services/wording';
import { writePhrase } from '@/services/wording/phrase';
import type { Draft, Family, Group } from '../../engine/types';
import { LARGEST } from '../gates/range';
import { dealOptionsFirst, slipFor } from './deal';
import { phrasesOf } from './lesson';
import { isCountable } from './moves';
import { answerOf, type Presentation, type Puzzle, type Recipe, type Rule } from './puzzle';

/** Random puzzles tried for each rule: enough that most numbers in range are some stem's answer. */
const INVENTIONS = 1500;

/** After this many tries with nothing new, a small rule has given nearly all that it has. */
const STALE_AFTER = 100;

/** Whether a grade may still ask this stem. */
type IsUnasked = (grade: Grade, stem: string, answer: number) => boolean;

function puzzlesOf(rule: Rule, dice: Dice, largest: number): Puzzle[] {
  const puzzles = new Map<string, Puzzle>();
  for (let tries = 0, stale = 0; tries < INVENTIONS && stale < STALE_AFTER; tries++) {
    const [puzzle, found] = [rule.invent(dice), puzzles.size];
    if (puzzle.numbers.every((number) => isCountable(number) && number <= largest)) {
      puzzles.set(`${puzzle.numbers.join()} ${puzzle.gap}`, puzzle);
    }
    stale = puzzles.size > found ? 0 : stale + 1;
  }
  return [...puzzles.values()];
}

const tileOf = ({ tile }: Presentation, number: number) => `${tile}:${number}`;

const stemOf = (shown: Presentation, { numbers, gap }: Puzzle) =>
  shown.stem(numbers.map((number, at) => (at === gap ? GAP : tileOf(shown, number))));

function draftOf(
  shown: Presentation,
  puzzle: Puzzle,
  options: number[],
  difficulty: Difficulty
): Draft {
  const key = tileOf(shown, answerOf(puzzle));
  const { prompt, hint, steps, summary = phrasesOf(steps) } = puzzle.teach(key);
  const explained = (language: Language) =>
    summary.map((phrase) => wordSentence('quantitative', phrase, language)).join(' ');
  return {
    difficulty,
    prompt,
    stem: stemOf(shown, puzzle),
    key,
    wrong: options
      .filter((option) => option !== answerOf(puzzle))
      .map((option) => ({
        image: tileOf(shown, option),
        slip: writePhrase(...slipFor(puzzle, option)),
      })),
    explanation: { en: explained('en'), es: explained('es') },
    steps,
    hint,
  };
}

/** The easiest questions of the youngest mostly have four options. A form redraws until it gets five. */
const optionCount = (dice: Dice, grade: Grade, difficulty: Difficulty) =>
  (grade === 'K' || grade === '1') && difficulty === 1 ? dice.pick([4, 4, 4, 5]) : 5;

function groupsOf(recipe: Recipe, grade: Grade, isUnasked: IsUnasked): Group[] {
  const syllabus = recipe.grades[grade];
  if (!syllabus) return [];
  const difficultyOf = ({ effort }: Puzzle) => effort - syllabus.easiest + 1;
  return syllabus.rules.flatMap((rule) => {
    const puzzles = puzzlesOf(
      rule,
      diceFor(`${grade} ${recipe.name} ${rule.name}`),
      rule.largest ?? LARGEST[grade]
    );
    return rule.shownAs.map((shown): Group => {
      const drawable = puzzles.filter(({ numbers }) => Math.max(...numbers) <= shown.largest);
      const stocks = new Map(
        [...groupBy(drawable, difficultyOf)].map(([level, atLevel]) => [
          level,
          groupBy(atLevel, answerOf),
        ])
      );
      const isUnused = (puzzle: Puzzle) =>
        isUnasked(grade, stemOf(shown, puzzle), answerOf(puzzle));
      return {
        name: `${rule.name}-${shown.name}`,
        daily: syllabus.daily,
        draw(dice, wanted) {
          const stock = stocks.get(wanted);
          const dealt =
            stock && dealOptionsFirst(dice, stock, optionCount(dice, grade, wanted), isUnused);
          return dealt ? draftOf(shown, dealt.puzzle, dealt.options, wanted) : null;
        },
      };
    });
  });
}

export const familyFrom = (recipe: Recipe, isUnasked: IsUnasked): Family => ({
  name: recipe.name,
  skill: recipe.skill,
  groups: (grade) => groupsOf(recipe, grade, isUnasked),
  formSlots: Object.fromEntries(
    Object.entries(recipe.grades).map(([grade, { form }]) => [grade, form])
  ),
});
