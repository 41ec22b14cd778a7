import { highlight } from '@/services/figures/highlights';
import { counting, isNumeral, phrasesOf, say, told } from './lesson';
import {
  borrowedJump,
  clearOf,
  copyOf,
  hopAlong,
  landing,
  linkInto,
  misjudgedJump,
  moveLures,
  picturedLanding,
  type Link,
} from './link';
import { labelOf, moved, type Move } from './moves';
import type { Lesson, Puzzle } from './puzzle';

interface AnalogyPlan {
  /** The first number of each pair. The last pair holds the gap. */
  starts: number[];
  move: Move;
  /** The gap comes before the last arrow instead of after it. */
  backward: boolean;
  effort: number;
}

const PROMPT = {
  en: 'Every pair changes the same way. What fits?',
  es: 'Todas las parejas cambian igual. ¿Qué falta?',
};

function teachAnalogy(numbers: number[], examples: Link[], into: Link, keyTile: string): Lesson {
  const exampleCells = highlight.light(...examples.flatMap(({ from, to }) => [from, to]));
  const opening = { prompt: PROMPT, hint: told(say('hintPairs'), exampleCells) };
  const becomes = say('becomes', ...numbers.slice(0, 4));
  const rule = (sentence: 'everyPair' | 'afterArrow') =>
    told(say(sentence, labelOf(examples[0]!.move)), ...examples.map(hopAlong));
  if (isNumeral(keyTile)) {
    const steps = [
      told(becomes, highlight.light(0, 1, 2, 3)),
      rule('everyPair'),
      landing(numbers, into),
    ];
    return { ...opening, steps, summary: phrasesOf(steps.slice(into.move.length - 1)) };
  }
  const isGapBeforeArrow = into.to < into.from;
  const answerStep = isGapBeforeArrow
    ? told(
        say('needsBeforeArrow', labelOf(into.move), numbers[into.from]!, keyTile),
        hopAlong(into),
        highlight.answer()
      )
    : picturedLanding(into, keyTile);
  const steps = [rule('afterArrow'), answerStep];
  return {
    ...opening,
    steps: [counting(numbers, into.to), ...steps],
    summary: [becomes, ...phrasesOf(steps)],
  };
}

export function analogyPuzzle({ starts, move, backward, effort }: AnalogyPlan): Puzzle {
  const numbers = starts.flatMap((start) => [start, moved(start, move)]);
  const gap = numbers.length - (backward ? 2 : 1);
  const links = starts.map((_, at) => ({ from: 2 * at, to: 2 * at + 1, move }));
  const [examples, into] = [clearOf(gap, links), linkInto(gap, links)];
  return {
    numbers,
    gap,
    effort,
    lures: () => [
      ...examples.map((example) => borrowedJump('sameDifference', numbers, into, example)),
      ...moveLures(numbers[into.from]!, into.move),
      copyOf(numbers[gap - 2]!),
    ],
    otherwise: (option) => misjudgedJump(numbers, into, option),
    teach: (keyTile) => teachAnalogy(numbers, examples, into, keyTile),
  };
}
