import { sumOf, upTo } from '@/services/collections';
import type { Dice } from '@/services/random';
import { isNear, optionsFrom } from './options';
import { answerOf, type Lure, type Puzzle, type Slip } from './puzzle';
import { remembered } from './remembered';

/** How many sets of options compete, and how many stems compete to fit each option. */
const SETS_TRIED = 3;
const STEMS_TRIED = 8;

/** The puzzles of one group at one difficulty, by their answer. */
export type Stock = ReadonlyMap<number, Puzzle[]>;

function nearMisses(answer: number): Lure[] {
  const byOne: Lure[] = [
    [answer + 1, 'offByOne', '+'],
    [answer - 1, 'offByOne', '−'],
  ];
  return answer > 20
    ? [...byOne, [answer + 10, 'offByTen', '+'], [answer - 10, 'offByTen', '−']]
    : byOne;
}

const luresOf = (puzzle: Puzzle) =>
  [...puzzle.lures(), ...nearMisses(answerOf(puzzle))].filter(
    ([value]) => value !== answerOf(puzzle)
  );

export function slipFor(puzzle: Puzzle, option: number): Slip {
  const lure = luresOf(puzzle).find(([value]) => value === option);
  if (lure) return lure.slice(1) as Slip;
  return puzzle.otherwise?.(option) ?? ['estimate', option > answerOf(puzzle) ? '+' : '−'];
}

/** Worth more than any one lure: without a close rival, the drift of a series gives its key away. */
const RIVAL_POINTS = 4;

/** A point for each option that a real mistake leads to, and one for each kind of mistake. */
function temptation(puzzle: Puzzle, lures: Lure[], options: number[]): number {
  const kinds = options
    .map((option) => lures.find(([value]) => value === option)?.[1])
    .filter(Boolean);
  const hasRival = options.some(
    (option) => isNear(option, answerOf(puzzle)) && !puzzle.numbers.includes(option)
  );
  return kinds.length + new Set(kinds).size + (hasRival ? RIVAL_POINTS : 0);
}

function bestOf<T>(items: T[], scoreOf: (item: T) => number): T | undefined {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/**
 * Options first. Each set is some puzzle's answer and lures, kept to numbers that an unused stem
 * has as its answer. A set is judged over all of its members, and only then is the key drawn, evenly.
 * So nothing about the options says which of them the stem was made for.
 */
export function dealOptionsFirst(
  dice: Dice,
  stock: Stock,
  count: number,
  isUnused: (puzzle: Puzzle) => boolean
) {
  if (stock.size < count) return undefined;
  const shortlist = remembered((answer: number) =>
    dice.sample(stock.get(answer) ?? [], STEMS_TRIED)
  );
  const stemsFor = remembered((answer: number) => shortlist(answer).filter(isUnused));
  const lures = remembered(luresOf);
  const answers = [...stock.keys()];
  const canBeKey = remembered((answer: number) => shortlist(answer).some(isUnused));

  const score = (puzzle: Puzzle, options: number[]) => temptation(puzzle, lures(puzzle), options);
  const bestStem = (key: number, options: number[]) =>
    bestOf(stemsFor(key), (puzzle) => score(puzzle, options))!;
  const sets = upTo(SETS_TRIED)
    .map(() => {
      const model = dice.pick(stock.get(dice.pick(answers))!);
      const wishes = [answerOf(model), ...dice.shuffle(lures(model).map(([value]) => value))];
      return optionsFrom(wishes, count, answers, canBeKey);
    })
    .filter(({ length }) => length === count);
  const options = bestOf(sets, (set) => sumOf(set, (key) => score(bestStem(key, set), set)));
  return options && { options, puzzle: bestStem(dice.pick(options), options) };
}
